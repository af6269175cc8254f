// Most file systems allow 255 bytes.
const MAX_NAME_BYTES = 240;
// Control characters, half surrogates, and the marks that reorder text to disguise an extension.
const INVISIBLE = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;
const EXTENSION = /\.\w{1,16}$/;
const PICTURE_EXTENSION = /\.(jpe?g|png|gif|webp|hei[cf]|avif|bmp|tiff?|dng)$/i;

const byteLength = (text: string) => new TextEncoder().encode(text).length;

/** A name that is safe to show, to store and to save under: NFC, with no folder, and cut before its extension. */
export function cleanFileName(given: string) {
  const name = given.replace(INVISIBLE, '').replace(/[/\\]/g, '_').normalize('NFC').trim();
  if (/^\.*$/.test(name)) return 'file';

  const extension = EXTENSION.exec(name)?.[0] ?? '';
  const stem = [...name.slice(0, name.length - extension.length)].slice(0, MAX_NAME_BYTES);
  while (byteLength(stem.join('') + extension) > MAX_NAME_BYTES) stem.pop();
  return stem.join('') + extension;
}

/** Android's picker turns a photo into JPEG and leaves its name as it was. */
export function withPictureExtension(name: string, mime: string) {
  const shorten = (extension: string) => extension.toLowerCase().replace('jpeg', 'jpg');
  const actual = shorten(mime.replace('image/', '.'));
  return name.replace(PICTURE_EXTENSION, (given) => (shorten(given) === actual ? given : actual));
}

/** "plan (2).pdf" */
export const numberedName = (name: string, copy: number) => name.replace(/(\.\w+)?$/, ` (${copy})$1`);
