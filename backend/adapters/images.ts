import { createReadStream } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import sharp, { type Metadata } from 'sharp';
import { takingTurns } from '@/domain/turns';
import type { Rendition } from '@/types/files';
import { isDiskFull } from './fileStore';
import { blankLocation, isPicture, SIGNATURE_BYTES } from './pictureLocation';

const MAX_DECODED_PIXELS = 64_000_000;
// A plain JPEG shrinks as it is read, so even a 200-megapixel photo is never whole in memory.
const MAX_STREAMED_PIXELS = 256_000_000;
const MAX_KEPT_PIXELS = 25_000_000;
const THUMBNAIL_SIDE = 640;
const ENCODINGS = {
  // Optimised coding saves little, and holds the whole picture in memory once more.
  jpeg: { quality: 90, optimiseCoding: false },
  png: {},
  webp: { quality: 90, effort: 2 },
  gif: { effort: 1 },
};

// Uploads are strangers' bytes, so no other decoder (SVG's, above all) may even look at them.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map((format) => `VipsForeignLoad${format}`) });
sharp.cache(false);

export type Output = <Result>(rendition: Rendition, writeTo: (path: string) => Promise<Result>) => Promise<Result>;

const isKeptFormat = (format: string): format is keyof typeof ENCODINGS => format in ENCODINGS;

const pixelLimitOf = ({ format, isProgressive }: Metadata) =>
  format === 'jpeg' && !isProgressive ? MAX_STREAMED_PIXELS : MAX_DECODED_PIXELS;

async function reencode(path: string, metadata: Metadata, output: Output) {
  const { format, autoOrient: upright, pages = 1 } = metadata;
  if (!isKeptFormat(format)) return null;

  const scale = Math.min(1, Math.sqrt(MAX_KEPT_PIXELS / (upright.width * upright.height)));
  // Cameras write slightly faulty files, and those must lose their location too.
  const picture = sharp(path, { animated: pages > 1, failOn: 'none', limitInputPixels: pixelLimitOf(metadata) })
    .autoOrient()
    .resize({ width: Math.ceil(upright.width * scale) })
    .toFormat(format, ENCODINGS[format])
    .timeout({ seconds: 60 });
  const full = await output('full', (target) => picture.toFile(target)).catch((error: unknown) => {
    // A full disk does not make the picture unreadable.
    if (isDiskFull(error)) throw error;
    return null;
  });
  if (!full) return null;

  const thumbnail = sharp(path)
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true })
    .webp({ effort: 2 });
  await output('thumbnail', (target) => thumbnail.toFile(target));
  return { mime: `image/${format}`, sizeBytes: full.size, width: full.width, height: full.pageHeight ?? full.height };
}

// One at a time, which bounds the memory that pixels take.
const inTurn = takingTurns(1);

/** Draws a picture anew, upright and with no metadata, then its thumbnail. Null if the file is no readable picture. */
export async function redrawImage(path: string, output: Output) {
  const metadata = await sharp(path)
    .metadata()
    .catch(() => null);
  if (!metadata) return null;
  return inTurn(() => reencode(path, metadata, output));
}

/** Removes the location from a picture that could not be redrawn. Any other file stays as it is. */
export async function removeLocation(path: string, output: Output) {
  if (!isPicture(await buffer(createReadStream(path, { end: SIGNATURE_BYTES - 1 })))) return;
  await inTurn(async () => {
    const picture = await readFile(path);
    blankLocation(picture);
    await output('full', (target) => writeFile(target, picture));
  });
}
