import { jwtDecode } from 'jwt-decode';
import { SECOND } from '@/constants/time';
import { parseJsonAs } from '@/domain/json';
import { Failure, isTokenRefused } from '@/lib/api/failures';
import { postJson, readReply, type Transport } from '@/lib/api/http';
import type { Device } from '@/lib/device/Device';
import { tokensSchema, type Tokens } from '@/types/account';

/** Held by the tab that is using or changing a browser's one cookie. */
export const COOKIE_LOCK = 'refresh';

const SECRET_KEY = 'tokens';
const REFRESH_AHEAD_MS = 30 * SECOND;

type Claims = { sub: string; iat: number; exp: number };

/** The tokens of one sign-in: hands out a good access token, refreshing once however many callers and tabs ask. */
export class TokenKeeper {
  private access: { token: string; goodUntil: number } | null = null;
  private refreshToken: string | undefined;
  private refreshing: Promise<string> | null = null;
  private stopped = false;
  private readonly stopListening: () => void;

  constructor(
    private readonly device: Device,
    private readonly transport: Transport,
    private readonly userId: string,
    private readonly onRefused: () => void,
  ) {
    this.stopListening = device.tabs.listen(this.topic, (token) => token && this.hold(token));
  }

  private get topic() {
    return `accessToken/${this.userId}`;
  }

  /** Picks up what a phone stored before it was closed. */
  async restore() {
    const stored = parseJsonAs(tokensSchema, (await this.device.secrets?.get(SECRET_KEY)) ?? null);
    if (!stored) return;
    this.refreshToken = stored.refreshToken;
    const { exp } = jwtDecode<Claims>(stored.accessToken);
    this.access = { token: stored.accessToken, goodUntil: exp * SECOND - REFRESH_AHEAD_MS };
  }

  async keep({ accessToken, refreshToken }: Tokens) {
    this.refreshToken = refreshToken;
    this.hold(accessToken);
    await this.device.secrets?.set(SECRET_KEY, JSON.stringify({ accessToken, refreshToken }));
  }

  async accessToken() {
    const { access } = this;
    return access && access.goodUntil > this.device.clock.now() ? access.token : this.replace(access?.token);
  }

  /** A token other than the rejected one. Whoever comes after the refresh gets its result and starts none. */
  replace(rejected: string | undefined): Promise<string> {
    this.refreshing ??= this.device.tabs
      .exclusive(COOKIE_LOCK, async () =>
        this.access && this.access.token !== rejected ? this.access.token : this.refresh(),
      )
      .finally(() => (this.refreshing = null));
    return this.refreshing;
  }

  stop() {
    this.stopped = true;
    this.access = null;
    this.stopListening();
  }

  /** Wipes the tokens from the device, and returns the one with which the server can be told. */
  async surrender() {
    this.stop();
    await this.device.secrets?.remove(SECRET_KEY);
    return this.refreshToken;
  }

  private hold(token: string) {
    // Counted from now, so a device whose clock is wrong does not refresh on every call.
    const { iat, exp } = jwtDecode<Claims>(token);
    this.access = { token, goodUntil: this.device.clock.now() + (exp - iat) * SECOND - REFRESH_AHEAD_MS };
  }

  private async refresh() {
    try {
      if (this.stopped) throw new Failure('unauthorized');
      const reply = await this.transport('/auth/refresh', postJson({ refreshToken: this.refreshToken }));
      const tokens = readReply(reply, tokensSchema);
      // A browser has one cookie, which another tab may have replaced with someone else's.
      if (this.stopped || jwtDecode<Claims>(tokens.accessToken).sub !== this.userId) throw new Failure('unauthorized');
      await this.keep(tokens);
      this.device.tabs.tell(this.topic, tokens.accessToken);
      return tokens.accessToken;
    } catch (error) {
      if (isTokenRefused(error) && !this.stopped) this.onRefused();
      throw error;
    }
  }
}
