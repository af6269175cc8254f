import * as z from 'zod';
import { SECOND } from '@/constants/time';
import { Failure } from '@/lib/api/failures';
import { postJson, readReply } from '@/lib/api/http';
import type { Device } from '@/lib/device/Device';
import { isAllowed } from '@/lib/device/permissions/DevicePermissions';
import { idSchema } from '@/types/fields';
import { qrRequestSchema, type QrApproval } from '@/types/qrLogin';
import type { Coordinates } from '@/types/weather';
import type { Account } from './Account';

const LOCATION_PATIENCE_MS = 3 * SECOND;

/** The phone's side of a QR login. */
export function qrApproval(account: Account, device: Device) {
  async function answer(id: string, verdict: 'approve' | 'reject', evidence: QrApproval = {}) {
    readReply(await account.transport(`/qr/${id}/${verdict}`, postJson(evidence)), z.object({}));
  }

  /** The place is only recorded, so an approval does not wait long for it. */
  async function positionIfAtHand() {
    if (!isAllowed(await device.permissions.status('location'))) return null;
    return new Promise<Coordinates | null>((resolve) => {
      const giveUp = () => resolve(null);
      const stopWaiting = device.clock.after(LOCATION_PATIENCE_MS, giveUp);
      void device.locate().then(resolve, giveUp).finally(stopWaiting);
    });
  }

  return {
    /** What a foreign code says never leaves the phone. */
    async read(scanned: string) {
      const id = idSchema.safeParse(scanned).data;
      if (!id) throw new Failure('qr_unknown');
      return readReply(await account.transport(`/qr/${id}`), qrRequestSchema);
    },

    async approve(id: string, { withDeviceId }: { withDeviceId: boolean }) {
      const deviceId = withDeviceId ? await device.identify?.() : undefined;
      await answer(id, 'approve', { deviceId: deviceId ?? undefined, ...(await positionIfAtHand()) });
    },

    reject: (id: string) => answer(id, 'reject'),
  };
}
