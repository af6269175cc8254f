import * as z from 'zod';
import { SECOND } from '@/constants/time';
import { isErrorCode } from '@/constants/translations/errors';
import { APP_VERSION, APP_VERSION_HEADER } from '@/constants/versions';
import { parseJsonAs } from '@/domain/json';
import type { Device } from '../device/Device';
import { Failure } from './failures';

const TIMEOUT_MS = 30 * SECOND;

export type HttpRequest = { method?: string; headers?: Record<string, string>; body?: string };
export type HttpReply = { status: number; text: string };

/** Sends a request to a path on the server. Rejects only when no whole reply came. */
export type Transport = (path: string, request?: HttpRequest) => Promise<HttpReply>;

export const transportTo =
  ({ fetch, clock }: Device, serverUrl: string): Transport =>
  async (path, request) => {
    const abort = new AbortController();
    const cancelTimeout = clock.after(TIMEOUT_MS, () => abort.abort());
    try {
      const headers = { ...request?.headers, [APP_VERSION_HEADER]: String(APP_VERSION) };
      const response = await fetch(serverUrl + path, { ...request, headers, signal: abort.signal });
      return { status: response.status, text: await response.text() };
    } catch {
      throw new Failure('unreachable');
    } finally {
      cancelTimeout();
    }
  };

export const postJson = (body: object): HttpRequest => ({
  method: 'POST',
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify(body),
});

const refusalSchema = z.looseObject({ error: z.string() });

/** The reply of a REST route. Anything that is not ours, such as a proxy's error page, counts as unreachable. */
export function readReply<Body>({ status, text }: HttpReply, schema: z.ZodType<Body>): Body {
  const body = status < 300 ? parseJsonAs(schema, text) : undefined;
  if (body !== undefined) return body;
  const refusal = parseJsonAs(refusalSchema, text);
  throw refusal && isErrorCode(refusal.error)
    ? new Failure(refusal.error, { status, body: refusal })
    : new Failure('unreachable');
}
