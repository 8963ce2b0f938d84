import { unparse } from 'papaparse';
import type { TextFile } from '../adapters/types';

/** Without it, Excel decodes the file with a legacy code page and corrupts Cyrillic. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern does not match a formula that contains a line break. */
const FORMULA_PREFIX_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

/** A string that a spreadsheet would evaluate is escaped. A number stays a number. */
export function createCsvFile(fileName: string, rows: (string | number)[][]): TextFile {
  const csv = unparse(rows, { newline: '\r\n', escapeFormulae: FORMULA_PREFIX_PATTERN });
  return { fileName, mimeType: 'text/csv', content: `${BYTE_ORDER_MARK}${csv}\r\n` };
}
