import { readdirSync } from 'node:fs';
import { sep } from 'node:path';

/** Every route in `app/`, such as `/chats/[roomId]`, so that a new one is tested without being listed. */
export const ROUTES = readdirSync('app', { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !/(_layout|\+native-intent)\.tsx$/.test(file))
  .map((file) => file.replace(/\.tsx$/, '').split(sep))
  .map((segments) => `/${segments.filter((segment) => segment !== 'index' && !segment.startsWith('(')).join('/')}`)
  .sort();

export const NOT_FOUND_ROUTE = '/+not-found';

/** An address at which the route shows something of the office that `openLongNamedOffice` made. */
export function addressOf(route, { ids, queries }) {
  if (route === NOT_FOUND_ROUTE) return '/no-such-page';
  const path = route.replace(/\[(\w+)]/g, (_, name) => {
    if (!ids[name]) throw new Error(`${route} needs a ${name} from test/support/longNames.ts`);
    return ids[name];
  });
  return queries[route] ? `${path}?${queries[route]}` : path;
}
