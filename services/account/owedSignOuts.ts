import * as z from 'zod';
import { parseJsonAs } from '@/domain/json';
import { isTokenRefused } from '@/lib/api/failures';
import { postJson, readReply, transportTo } from '@/lib/api/http';
import type { Device } from '@/lib/device/Device';
import { COOKIE_LOCK } from './TokenKeeper';

const KEY = 'owedSignOuts';

const owedSchema = z.array(z.object({ serverUrl: z.string(), refreshToken: z.string().optional() }));
type OwedSignOut = z.infer<typeof owedSchema>[number];

/** Sign-outs that are done on this device but that their server has not heard of yet. */
export function owedSignOuts(device: Device) {
  // In a browser the entry holds no secret: the cookie names the sign-in.
  const store = device.secrets ?? device.storage;
  const read = async () => parseJsonAs(owedSchema, await store.get(KEY)) ?? [];
  const write = (owed: OwedSignOut[]) => (owed.length > 0 ? store.set(KEY, JSON.stringify(owed)) : store.remove(KEY));

  async function deliver({ serverUrl, refreshToken }: OwedSignOut) {
    try {
      readReply(await transportTo(device, serverUrl)('/auth/logout', postJson({ refreshToken })), z.object({}));
    } catch (error) {
      if (!isTokenRefused(error)) throw error;
    }
    await write((await read()).filter((other) => other.refreshToken !== refreshToken));
  }

  return {
    add: async (signOut: OwedSignOut) => write([...(await read()), signOut]),

    /** Rejects when this server could not be told. */
    settle: (serverUrl: string) =>
      device.tabs.exclusive(COOKIE_LOCK, async () => {
        for (const signOut of await read()) if (signOut.serverUrl === serverUrl) await deliver(signOut);
      }),
  };
}
