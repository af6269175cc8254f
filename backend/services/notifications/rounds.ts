import { inBatches } from '@/domain/lists';
import type { ServiceContext } from '../context';
import { Refusal } from '../refusal';

const MAILS_AT_ONCE = 10;

/** Sends a few at a time, and resolves with those that did not go out. */
export async function sendInRounds<Letter>(
  { log }: ServiceContext,
  letters: Letter[],
  send: (letter: Letter) => Promise<void>,
) {
  const unsent = new Set(letters);
  async function attempt(letter: Letter) {
    try {
      await send(letter);
      unsent.delete(letter);
    } catch (error) {
      if (!(error instanceof Refusal)) log.error({ err: error }, 'A mail could not be prepared');
    }
  }

  for (const round of inBatches(letters, MAILS_AT_ONCE)) {
    await Promise.all(round.map(attempt));
    // A whole round failing means the mail server is down; nobody should wait for every time-out.
    if (round.every((letter) => unsent.has(letter))) break;
  }
  return [...unsent];
}
