import { forbidden } from '@/backend/services/refusal';
import type { Settings } from '@/backend/settings';

/** Refuses what another site's page sends. Phones send no origin, or (on a socket) the address that they dialled. */
export function requireOwnOrigin(settings: Settings, { origin, host }: { origin?: string; host?: string }) {
  if (origin === undefined || origin === settings.PUBLIC_URL) return;
  if (origin !== `${new URL(settings.PUBLIC_URL).protocol}//${host}`) throw forbidden('foreign_origin');
}
