import { UNKNOWN_MIME } from '@/constants/files';
import type { LocalFile } from './DeviceFiles';

/** A file that was picked, dropped or pasted. Its address hides its type, or an SVG opened there would run as our page. */
export const toLocalFile = (file: File): LocalFile => ({
  uri: URL.createObjectURL(file.slice(0, file.size, UNKNOWN_MIME)),
  name: file.name.normalize('NFC'),
  mime: file.type || UNKNOWN_MIME,
  sizeBytes: file.size,
});
