import { Hono } from 'hono';
import { logIn } from '@/backend/services/account/login';
import { logOut, refreshSignIn } from '@/backend/services/account/signIns';
import type { ServiceContext } from '@/backend/services/context';
import { loginRequestSchema, refreshRequestSchema } from '@/types/account';
import { clearRefreshCookie, moveTokenToCookie, readRefreshCookie } from './refreshCookie';
import { bearerTokenOf, callerOf, limitJsonBody, readBody } from './requests';

export const authRoutes = (context: ServiceContext) =>
  new Hono()
    .use(limitJsonBody)
    .post('/login', async (c) => {
      const { cookie, ...credentials } = await readBody(c, loginRequestSchema);
      const reply = await logIn(context, callerOf(c), credentials);
      return c.json(cookie ? moveTokenToCookie(c, context.settings, reply) : reply);
    })
    .post('/refresh', async (c) => {
      const { refreshToken } = await readBody(c, refreshRequestSchema);
      const tokens = await refreshSignIn(context, refreshToken ?? readRefreshCookie(c) ?? '');
      return c.json(refreshToken === undefined ? moveTokenToCookie(c, context.settings, tokens) : tokens);
    })
    .post('/logout', async (c) => {
      const { refreshToken = readRefreshCookie(c) } = await readBody(c, refreshRequestSchema);
      await logOut(context, { accessToken: bearerTokenOf(c), refreshToken });
      clearRefreshCookie(c);
      return c.json({});
    });
