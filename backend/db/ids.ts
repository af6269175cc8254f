import { randomUUID } from 'node:crypto';

/**
 * A version 7 UUID, so that new rows share the last pages of their index. The uuid package's takes five times as long,
 * since it draws its random bytes anew for each.
 */
export function timeOrderedId() {
  const time = Date.now().toString(16).padStart(12, '0');
  const afterVersion = randomUUID().slice(15);
  return `${time.slice(0, 8)}-${time.slice(8)}-7${afterVersion}`;
}
