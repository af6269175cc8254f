import { STORAGE_VERSION } from '@/constants/versions';

/** Where one user's data lies on the device. */
export const storagePrefixes = (userId: string) => ({
  everything: `${userId}/`,
  /** What the server also has. Any sign-out clears it. */
  cache: `${userId}/v${STORAGE_VERSION}/cache/`,
  /** What exists nowhere else, such as unsent messages. Only a sign-out that the user chose clears it. */
  own: `${userId}/v${STORAGE_VERSION}/own/`,
});
