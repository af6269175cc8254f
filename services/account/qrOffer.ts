import { QR_LIFE_MS } from '@/constants/qrLogin';
import { SECOND } from '@/constants/time';
import type { ErrorCode } from '@/constants/translations/errors';
import { reasonOf } from '@/lib/api/failures';
import { postJson, readReply } from '@/lib/api/http';
import type { Clock } from '@/lib/clock';
import type { Unsubscribe } from '@/lib/Signal';
import { newQrSessionSchema, type NewQrSession } from '@/types/qrLogin';
import type { Account } from './Account';

export type QrOffer = { code: string; secondsLeft: number } | { failure: ErrorCode };

const PASSING_FAILURES: ErrorCode[] = ['unreachable', 'server_error', 'server_unavailable'];

/** The browser's side: gets a code, then asks each second whether a phone has approved it, and signs in if so. */
export function offerQrCode(account: Account, clock: Clock, show: (offer: QrOffer) => void): Unsubscribe {
  let isWithdrawn = false;

  async function awaitApproval(session: NewQrSession) {
    // Counted from now, since this computer's clock may be wrong.
    const endsAt = clock.now() + QR_LIFE_MS;
    const leftMs = () => Math.max(0, endsAt - clock.now());
    while (!isWithdrawn) {
      show({ code: session.id, secondsLeft: Math.round(leftMs() / SECOND) });
      await new Promise<void>((resume) => clock.after(leftMs() % SECOND || SECOND, resume));
      try {
        if (isWithdrawn || (await account.redeemQrCode(session))) return;
      } catch (error) {
        if (leftMs() === 0 || !PASSING_FAILURES.includes(reasonOf(error))) throw error;
      }
    }
  }

  account
    .transport('/qr', postJson({}))
    .then((reply) => awaitApproval(readReply(reply, newQrSessionSchema)))
    .catch((error: unknown) => isWithdrawn || show({ failure: reasonOf(error) }));
  return () => void (isWithdrawn = true);
}
