import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { takingTurns } from '@/domain/turns';

// Node has four threads for hashes, tokens and files, and a rush of sign-ins must not hold them all.
const inTurn = takingTurns(2);

/** Argon2id, the library's default variant, at OWASP's recommended cost. */
export const hashPassword = (password: string) =>
  inTurn(() => hash(password, { memoryCost: 19_456, timeCost: 2, parallelism: 1 }));

const decoyHash = hashPassword(randomUUID());

/** Takes as long without a stored hash as with one, so timing does not tell whether an account exists. */
export async function isRightPassword(storedHash: string | undefined, password: string) {
  const expected = storedHash ?? (await decoyHash);
  return inTurn(() => verify(expected, password));
}
