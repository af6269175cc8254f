import iconv from 'iconv-lite';

/** `group` ties a line to its label. `value` is escaped as vCard 4.0 has it, whichever version it came from. */
export type CardLine = { group: string; name: string; parameters: string; value: string };

const LINE = /^([\w-]+\.)?([\w-]+)(;(?:"[^"]*"|[^:"])*)?:(.*)$/s;
const QUOTED_PRINTABLE = /^[^:]*;(ENCODING=)?QUOTED-PRINTABLE[;:]/i;
const ANDROID_LABEL = /X-CUSTOM\([^)]*QUOTED-PRINTABLE[^)]*\)/i;
const PHOTO_AFTER_ITS_START = /^(PHOTO[;:].*\r?\n[ \t].*)(?:\r?\n[ \t].*)+/gim;
const FOLD_INSIDE_CHARACTER = /\r?\n[ \t](?=[\x80-\xFF])/g;

/** Cuts photos short, which are most of a file and are not imported, and joins characters that a fold has split. */
export function compactCards(file: Buffer) {
  const bytes = file.toString('latin1');
  if (!/BEGIN:VCARD[ \t]*$/im.test(bytes)) return file;
  return Buffer.from(bytes.replace(PHOTO_AFTER_ITS_START, '$1').replace(FOLD_INSIDE_CHARACTER, ''), 'latin1');
}

function unfold(card: string) {
  const lines: { parts: string[]; isQuotedPrintable: boolean }[] = [];
  for (const text of card.split(/\r\n?|\n/)) {
    const { parts = [], isQuotedPrintable = false } = lines.at(-1) ?? {};
    const previous = parts.at(-1)?.trimEnd();
    // Quoted-printable text goes on after a closing "=", and any other in a line that begins with a space.
    if (isQuotedPrintable && previous?.endsWith('=')) {
      parts.pop();
      parts.push(previous.slice(0, -1), text);
    } else if (parts.length > 0 && /^[ \t]/.test(text)) {
      parts.push(text.slice(1));
    } else if (text) {
      lines.push({ parts: [text], isQuotedPrintable: QUOTED_PRINTABLE.test(text) });
    }
  }
  return lines.map(({ parts }) => parts.join(''));
}

function decodeQuotedPrintable(value: string, parameters: string) {
  const charset = /CHARSET=([\w-]+)/i.exec(parameters)?.[1] ?? '';
  const bytes = value.replace(/=([0-9A-F]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  return iconv.decode(Buffer.from(bytes, 'latin1'), iconv.encodingExists(charset) ? charset : 'utf8');
}

/** Brings what lies between a card's BEGIN and END up to the one version that ical.js is then given. */
export function linesOf(card: string): CardLine[] {
  const isVersion2 = /^VERSION:\s*2/im.test(card);
  return unfold(card).flatMap((line) => {
    const [, group = '', name, encoded = '', written = ''] = LINE.exec(line) ?? [];
    const parameters = encoded.replace(ANDROID_LABEL, (label) => decodeQuotedPrintable(label, label));
    const text = QUOTED_PRINTABLE.test(line) ? decodeQuotedPrintable(written, parameters) : written;
    // Version 2.1 escapes only semicolons.
    const value = (isVersion2 ? text.replace(/\\(?!;)/g, '\\\\') : text).replace(/\r\n?|\n/g, '\\n');
    return name && value.trim() ? { group: group.toLowerCase(), name: name.toLowerCase(), parameters, value } : [];
  });
}
