import { createHmac, timingSafeEqual } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { MINUTE } from '@/constants/time';
import { fromNow } from '../clock';
import type { ServiceContext } from '../context';

const TOKEN_LIFE_MS = 15 * MINUTE;

type TokenUse = 'access' | 'setup';

/** `grant` names what must still stand for the token to count: a sign-in, or a user's setup nonce. */
type Claims = { sub: string; grant: string };

const tokenKeys = new Map<string, Promise<CryptoKey>>();

/** Given bytes, jose would import the key again for every token. */
function tokenKeyOf({ settings: { JWT_SECRET: secret } }: ServiceContext) {
  const key =
    tokenKeys.get(secret) ??
    crypto.subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify']);
  tokenKeys.set(secret, key);
  return key;
}

export async function signToken(context: ServiceContext, use: TokenUse, claims: Claims) {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(use)
    .setIssuedAt(context.now())
    .setExpirationTime(fromNow(context, TOKEN_LIFE_MS))
    .sign(await tokenKeyOf(context));
}

export const signSetupToken = (context: ServiceContext, user: { id: string; setupNonce: string }) =>
  signToken(context, 'setup', { sub: user.id, grant: user.setupNonce });

/** Null when the token is forged, expired or meant for another use. */
export async function readToken(context: ServiceContext, use: TokenUse, token: string): Promise<Claims | null> {
  try {
    const options = { audience: use, algorithms: ['HS256'], currentDate: context.now() };
    return (await jwtVerify<Claims>(token, await tokenKeyOf(context), options)).payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}

/** A hash that only this server can compute, so a copy of the database gives away no code or token. */
export const keyedHash = (context: ServiceContext, ...parts: (string | number)[]) =>
  createHmac('sha256', context.settings.JWT_SECRET).update(JSON.stringify(parts)).digest('base64url');

export function isSameSecret(given: string, expected: string) {
  const [a, b] = [Buffer.from(given), Buffer.from(expected)];
  return a.length === b.length && timingSafeEqual(a, b);
}
