import { Hono } from 'hono';
import type { Device } from '@/lib/device/Device';
import type { User } from '@/types/account';

export const CANNED_PASSWORD = 'canned-password';

const canned = (id: string, displayName: string, role: User['role']): User => ({
  id,
  email: `${id}@canned.example`,
  displayName,
  role,
  title: null,
  photoUrl: null,
  deviceId: null,
  phone: null,
  phoneSharedOutside: false,
  companyId: 'canned',
  companyName: 'Canned Goods',
  language: 'en',
});

export const CANNED_USERS = [canned('ara', 'Ara Moon', 'admin'), canned('bora', 'Bora Han', 'member')] as const;

/**
 * The account routes without a server: canned users, and a 401 or a 410 on demand. Hand its `fetch` to `Root` in the
 * device's place. Every other call finds nobody there, as if the device were offline.
 */
export function createAccountStandIn() {
  const demands = new Map<string, 401 | 410>();
  const requests: string[] = [];

  function tokensFor(userId: string) {
    const iat = Math.floor(Date.now() / 1000);
    const claims = { sub: userId, iat, exp: iat + 900, jti: requests.length };
    return { accessToken: `canned.${btoa(JSON.stringify(claims))}.`, refreshToken: userId };
  }

  const routes = new Hono()
    .use(async (c, next) => {
      requests.push(c.req.path);
      const status = demands.get(c.req.path);
      demands.delete(c.req.path);
      return status ? c.json({ error: status === 401 ? 'unauthorized' : 'qr_expired' }, status) : next();
    })
    .get('/health', (c) => c.json({ service: 'madang' }))
    .post('/auth/login', async (c) => {
      const { email, password } = await c.req.json();
      const user = CANNED_USERS.find((known) => known.email === email && password === CANNED_PASSWORD);
      return user ? c.json({ ...tokensFor(user.id), user }) : c.json({ error: 'invalid_credentials' }, 401);
    })
    .post('/auth/refresh', async (c) => c.json(tokensFor((await c.req.json()).refreshToken)))
    .post('/auth/logout', (c) => c.json({}));

  const fetch: Device['fetch'] = async (url, init) => routes.request(url, init);
  return {
    fetch,
    /** The paths asked for so far. */
    requests,
    refuseNext: (path: string, status: 401 | 410) => void demands.set(path, status),
  };
}
