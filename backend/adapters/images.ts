import sharp, { type Metadata } from 'sharp';

const MAX_DECODED_PIXELS = 64_000_000;
// A plain JPEG shrinks as it is read, so even a 200-megapixel photo is never whole in memory.
const MAX_STREAMED_PIXELS = 256_000_000;
const MAX_KEPT_PIXELS = 25_000_000;
const THUMBNAIL_SIDE = 640;
const ENCODINGS = { jpeg: { quality: 90 }, png: {}, webp: { quality: 90, effort: 2 }, gif: { effort: 1 } };

// Uploads are strangers' bytes, so no other decoder (SVG's, above all) may even look at them.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map((format) => `VipsForeignLoad${format}`) });
sharp.cache(false);

const isKeptFormat = (format: string): format is keyof typeof ENCODINGS => format in ENCODINGS;

const pixelLimitOf = ({ format, isProgressive }: Metadata) =>
  format === 'jpeg' && !isProgressive ? MAX_STREAMED_PIXELS : MAX_DECODED_PIXELS;

async function reencode(path: string, metadata: Metadata) {
  const { format, autoOrient: upright, pages = 1 } = metadata;
  if (!isKeptFormat(format)) return null;

  const scale = Math.min(1, Math.sqrt(MAX_KEPT_PIXELS / (upright.width * upright.height)));
  // Cameras write slightly faulty files, and those must lose their location too.
  const { data: full, info } = await sharp(path, {
    animated: pages > 1,
    failOn: 'none',
    limitInputPixels: pixelLimitOf(metadata),
  })
    .autoOrient()
    .resize({ width: Math.ceil(upright.width * scale) })
    .toFormat(format, ENCODINGS[format])
    .timeout({ seconds: 60 })
    .toBuffer({ resolveWithObject: true });
  const thumbnail = await sharp(full)
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true })
    .webp({ effort: 2 })
    .toBuffer();
  return { full, thumbnail, mime: `image/${format}`, width: info.width, height: info.pageHeight ?? info.height };
}

let latestTurn: Promise<unknown> = Promise.resolve();

/** A picture drawn anew, upright and with no metadata, and its thumbnail. Null for a file that is no readable picture. */
export async function redrawImage(path: string) {
  const metadata = await sharp(path)
    .metadata()
    .catch(() => null);
  if (!metadata) return null;

  // One at a time, which bounds the memory that pixels take.
  const turn = latestTurn.then(() => reencode(path, metadata)).catch(() => null);
  latestTurn = turn.then(() => {});
  return turn;
}
