import * as z from 'zod';
import { shallow } from 'zustand/vanilla/shallow';
import { UPDATE_REQUIRED } from '@/constants/versions';
import { parseJsonAs } from '@/domain/json';
import { Failure } from '@/lib/api/failures';
import { postJson, readReply, transportTo, type Transport } from '@/lib/api/http';
import type { Device } from '@/lib/device/Device';
import { unsubscribeAll } from '@/lib/Signal';
import { createSignInStore } from '@/stores/signIn';
import { loginReplySchema, userSchema, type Credentials, type LoginReply, type User } from '@/types/account';
import { qrLoginReplySchema, type NewQrSession } from '@/types/qrLogin';
import { storagePrefixes } from '../storagePrefixes';
import { owedSignOuts } from './owedSignOuts';
import { TokenKeeper } from './TokenKeeper';

const USER_KEY = 'user';
const SERVER_KEY = 'server';
const TOPIC = 'signIn';

const healthSchema = z.object({ service: z.literal('madang') });

/** Who is signed in on this device, and to which server. */
export class Account {
  readonly store;
  private readonly owed;
  private tokens: TokenKeeper | null = null;

  constructor(private readonly device: Device) {
    this.store = createSignInStore(device.defaultServerUrl);
    this.owed = owedSignOuts(device);
  }

  start() {
    this.restore().then(() => this.tryToSettle(), this.reportStorageFailure);
    return unsubscribeAll(
      this.device.tabs.listen(TOPIC, () => void this.restore()),
      this.device.onNetworkChange(() => void this.tryToSettle()),
      this.device.onForeground(() => void this.tryToSettle()),
    );
  }

  readonly reportStorageFailure = () => this.store.setState({ restored: true, hasStorageFailed: true });

  get serverUrl() {
    return this.store.getState().serverUrl;
  }

  /** Runs an attempt with the access token and, if that is answered with 401, once more after one refresh. */
  async withAccess<Reply extends { status: number }>(attempt: (accessToken: string) => Promise<Reply>) {
    const tokens = this.requireTokens();
    const token = await tokens.accessToken();
    const reply = await attempt(token);
    return reply.status === 401 ? attempt(await tokens.replace(token)) : reply;
  }

  async accessToken() {
    return this.requireTokens().accessToken();
  }

  /** Carries the bearer token whenever someone is signed in. */
  readonly transport: Transport = (path, request) => {
    const send = this.plainTransport(this.serverUrl);
    if (!this.tokens) return send(path, request);
    return this.withAccess((token) =>
      send(path, { ...request, headers: { ...request?.headers, authorization: `Bearer ${token}` } }),
    );
  };

  async signIn(credentials: Credentials) {
    await this.enter(readReply(await this.requestSignIn('/auth/login', credentials), loginReplySchema));
  }

  /** Signs in if a phone has approved the code. False while none has answered. */
  async redeemQrCode({ id, webNonce }: NewQrSession) {
    const reply = await this.requestSignIn(`/qr/${id}/redeem`, { webNonce });
    if (reply.status === 202) return false;
    const { lowerTrust, ...login } = readReply(reply, qrLoginReplySchema);
    await this.enter(login);
    this.store.setState({ lowerTrust });
    return true;
  }

  /** For an account or company that was just deleted: the server has ended the sign-in, and nothing is to be kept. */
  async forget(userId: string) {
    await this.tokens?.surrender();
    await this.leave(storagePrefixes(userId).everything, { wasEnded: false });
  }

  /** Works offline too: the server is told as soon as it can be reached. */
  async signOut() {
    const { user } = this.store.getState();
    if (!user) return;
    await this.owed.add({ serverUrl: this.serverUrl, refreshToken: await this.tokens?.surrender() });
    await this.leave(storagePrefixes(user.id).everything, { wasEnded: false });
    await this.tryToSettle();
  }

  async updateUser(user: User) {
    const held = this.store.getState().user;
    // A new object would redraw all that reads the user, which every message does.
    if (user.id !== held?.id || shallow(user, held)) return;
    this.store.setState({ user });
    await this.device.storage.set(USER_KEY, JSON.stringify(user));
  }

  async changeServer(serverUrl: string) {
    try {
      readReply(await transportTo(this.device, serverUrl)('/health'), healthSchema);
    } catch {
      throw new Failure('not_a_madang_server');
    }
    await this.device.storage.set(SERVER_KEY, serverUrl);
    this.store.setState({ serverUrl });
  }

  /** Carries no token, and notes whether the server still serves this version of the app. */
  private plainTransport(serverUrl: string): Transport {
    return async (path, request) => {
      const reply = await transportTo(this.device, serverUrl)(path, request);
      const isOutdated = reply.status === UPDATE_REQUIRED;
      if (isOutdated !== this.store.getState().isOutdated) this.store.setState({ isOutdated });
      return reply;
    };
  }

  private async requestSignIn(path: string, proof: object) {
    // An earlier sign-out goes first: afterwards a browser's cookie would name the new sign-in.
    await this.owed.settle(this.serverUrl);
    return this.transport(path, postJson({ ...proof, cookie: !this.device.secrets }));
  }

  private requireTokens() {
    if (!this.tokens) throw new Failure('unauthorized');
    return this.tokens;
  }

  private keeperFor(user: User, serverUrl: string) {
    const keeper = new TokenKeeper(this.device, this.plainTransport(serverUrl), user.id, async () => {
      await keeper.surrender();
      // The user did not choose this, so what they have not sent waits for their return.
      await this.leave(storagePrefixes(user.id).cache, { wasEnded: true });
    });
    return keeper;
  }

  private async enter({ user, ...tokens }: LoginReply) {
    const keeper = this.keeperFor(user, this.serverUrl);
    try {
      await keeper.keep(tokens);
      await this.device.storage.set(USER_KEY, JSON.stringify(user));
    } catch {
      keeper.stop();
      throw new Failure('storage_failed');
    }
    this.tokens = keeper;
    this.store.setState({ user, wasEnded: false });
    this.device.tabs.tell(TOPIC);
  }

  private async leave(prefixToClear: string, { wasEnded }: { wasEnded: boolean }) {
    const { storage, tabs, files } = this.device;
    this.tokens = null;
    this.store.setState({ user: null, wasEnded, lowerTrust: false });
    await storage.remove(USER_KEY);
    tabs.tell(TOPIC);
    await Promise.all([storage.clear(prefixToClear), files.clear(prefixToClear), files.clearPicked?.()]);
  }

  /** Needs no network: whoever was signed in still is, until the server says otherwise. */
  private async restore() {
    const { storage, defaultServerUrl } = this.device;
    const [storedServer, storedUser] = await Promise.all([storage.get(SERVER_KEY), storage.get(USER_KEY)]);
    const serverUrl = storedServer ?? defaultServerUrl;
    const user = parseJsonAs(userSchema, storedUser) ?? null;
    if (user?.id !== this.store.getState().user?.id) {
      this.tokens?.stop();
      this.tokens = user && this.keeperFor(user, serverUrl);
      await this.tokens?.restore();
    }
    this.store.setState({ restored: true, serverUrl, user });
  }

  private tryToSettle() {
    return this.owed.settle(this.serverUrl).catch(() => {
      // Still owed, and tried again at the next change of network.
    });
  }
}
