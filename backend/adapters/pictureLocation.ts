// For pictures that cannot be drawn anew, such as HEIC. Blanking the location where it lies moves no byte, so this
// works alike in every format that holds Exif or XMP.

const SIGNATURE = /^(.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1|avi[fs])|II\*\0|MM\0\*|\xFF\xD8\xFF|\x89PNG|RIFF.{4}WEBP)/s;
export const SIGNATURE_BYTES = 12;

const EXIF_HEADERS = ['II*\0', 'MM\0*'];
const GPS_DIRECTORY_TAG = 0x8825;
const ENTRY_BYTES = 12;
const INLINE_VALUE_BYTES = 4;
const BYTES_BY_TYPE = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8];
const XMP_LOCATION = /(:GPS(?:Dest)?(?:Lat|Long|Alt)\w{0,20}(?:=["']|>))([^"'<]*)/gi;

// Far more than a camera writes. They bound the work that a crafted file can cause.
const MOST = { blocks: 32, entries: 512, valueBytes: 1024, xmpBytes: 128 * 1024 };

export const isPicture = (firstBytes: Buffer) => SIGNATURE.test(firstBytes.toString('latin1'));

/** The rest of the picture from each place where the marker stands. */
function* blocksFrom(marker: string, picture: Buffer) {
  let at = picture.indexOf(marker);
  for (let found = 0; at >= 0 && found < MOST.blocks; found++) {
    yield picture.subarray(at);
    at = picture.indexOf(marker, at + 1);
  }
}

function blankExifLocation(exif: Buffer) {
  const isLittleEndian = exif.toString('latin1', 0, 2) === 'II';
  const blank = (at: number, bytes: number) => exif.subarray(at, at + bytes).fill(0);

  function numberAt(at: number, bytes: number) {
    if (at + bytes > exif.length) return 0;
    return isLittleEndian ? exif.readUIntLE(at, bytes) : exif.readUIntBE(at, bytes);
  }

  function entriesOf(directory: number) {
    const count = numberAt(directory, 2);
    return Array.from({ length: count <= MOST.entries ? count : 0 }, (_, index) => {
      const at = directory + 2 + index * ENTRY_BYTES;
      const bytes = (BYTES_BY_TYPE[numberAt(at + 2, 2)] ?? 0) * numberAt(at + 4, 4);
      return { tag: numberAt(at, 2), bytes, target: numberAt(at + 8, 4) };
    });
  }

  const directory = entriesOf(numberAt(4, 4)).find(({ tag }) => tag === GPS_DIRECTORY_TAG)?.target;
  if (!directory) return;
  const entries = entriesOf(directory);
  for (const { target, bytes } of entries) {
    if (bytes > INLINE_VALUE_BYTES) blank(target, Math.min(bytes, MOST.valueBytes));
  }
  blank(directory, 2 + entries.length * ENTRY_BYTES);
}

function blankXmpLocation(xmp: Buffer) {
  const text = xmp.toString('latin1', 0, MOST.xmpBytes);
  const blanked = text.replace(XMP_LOCATION, (_, name: string, value: string) => name + ' '.repeat(value.length));
  xmp.write(blanked, 'latin1');
}

/** Changes the buffer itself. */
export function blankLocation(picture: Buffer) {
  for (const header of EXIF_HEADERS) for (const exif of blocksFrom(header, picture)) blankExifLocation(exif);
  for (const xmp of blocksFrom('<rdf:RDF', picture)) blankXmpLocation(xmp);
}
