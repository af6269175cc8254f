import { FAX } from '@/domain/contacts/entries';
import { textOf, VALUE_SEPARATOR, type Cell } from './cells';
import { simplified } from './headings';

const EXCHANGE_PATH = /^\/o=/i;

const addressIn = (text: string) => text.split(/[\s()<>]/).find((word) => word.includes('@'));
const ordinalOf = (heading: string) => heading.replace(/\D/g, '');

/** Reads one column's text from a row, undoing what Google and Outlook do their own way. */
export function columnReader(heading: string, column: number, headings: string[]): (cells: Cell[]) => string {
  const own = (cells: Cell[]) => textOf(cells[column]);
  function companion(pattern: RegExp) {
    const at = headings.findIndex(
      (other) => pattern.test(simplified(other)) && ordinalOf(other) === ordinalOf(heading),
    );
    return (cells: Cell[]) => textOf(cells[at]);
  }

  switch (simplified(heading)) {
    case 'phonevalue': {
      const label = companion(/^phone(label|type)$/);
      return (cells) => (FAX.test(label(cells)) ? '' : own(cells));
    }
    // For someone in an Exchange directory, Outlook writes a path here and the address in the display name.
    case 'emailaddress':
    case '전자메일주소': {
      const displayName = companion(/^(emaildisplayname|전자메일표시이름)$/);
      return (cells) => (EXCHANGE_PATH.test(own(cells)) && addressIn(displayName(cells))) || own(cells);
    }
    case 'categories':
    case '범주':
    case '범주항목':
      return (cells) => own(cells).replaceAll(';', VALUE_SEPARATOR);
    default:
      return own;
  }
}
