import { Hono } from 'hono';
import { logIn } from '@/backend/services/account/login';
import { logOut, refreshSignIn } from '@/backend/services/account/signIns';
import { loginRequestSchema, refreshRequestSchema } from '@/types/account';
import { clearRefreshCookie, moveTokenToCookie, readRefreshCookie } from './refreshCookie';
import { bearerTokenOf, callerOf, limitJsonBody, readBody } from './requests';

export const authRoutes = new Hono()
  .use(limitJsonBody)
  .post('/login', async (c) => {
    const { cookie, ...credentials } = await readBody(c, loginRequestSchema);
    const reply = await logIn(c.var.services, callerOf(c), credentials);
    return c.json(cookie ? moveTokenToCookie(c, c.var.services.settings, reply) : reply);
  })
  .post('/refresh', async (c) => {
    const { refreshToken } = await readBody(c, refreshRequestSchema);
    const tokens = await refreshSignIn(c.var.services, refreshToken ?? readRefreshCookie(c) ?? '');
    return c.json(refreshToken === undefined ? moveTokenToCookie(c, c.var.services.settings, tokens) : tokens);
  })
  .post('/logout', async (c) => {
    const { refreshToken = readRefreshCookie(c) } = await readBody(c, refreshRequestSchema);
    await logOut(c.var.services, { accessToken: bearerTokenOf(c), refreshToken });
    clearRefreshCookie(c);
    return c.json({});
  });
