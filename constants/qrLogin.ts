import { SECOND } from './time';

export const QR_LIFE_MS = 120 * SECOND;
