import type { Context } from 'hono';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import { IDLE_LIFE_MS } from '@/backend/services/account/signIns';
import type { Settings } from '@/backend/settings';
import { SECOND } from '@/constants/time';

const NAME = 'madang_refresh';
const PATH = '/auth';

export const readRefreshCookie = (c: Context) => getCookie(c, NAME);
export const clearRefreshCookie = (c: Context) => deleteCookie(c, NAME, { path: PATH });

/** Moves the refresh token out of a reply and into a cookie that the page's scripts cannot read. */
export function moveTokenToCookie<Reply extends { refreshToken: string }>(
  c: Context,
  settings: Settings,
  reply: Reply,
) {
  const { refreshToken, ...rest } = reply;
  setCookie(c, NAME, refreshToken, {
    path: PATH,
    httpOnly: true,
    sameSite: 'Strict',
    secure: settings.PUBLIC_URL.startsWith('https:'),
    maxAge: IDLE_LIFE_MS / SECOND,
  });
  return rest;
}
