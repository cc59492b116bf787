export type CsvCell = string | number | null;

/** Excel reads a file without it in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Spreadsheets skip leading white space, and some accept the full-width forms of the operators. */
const FORMULA_START_PATTERN = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** RFC 4180. Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function formatCsv(rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + rows.map((row) => `${row.map(formatCell).join(',')}\r\n`).join('');
}

function formatCell(cell: CsvCell): string {
  if (cell === null || cell === '') return '';
  if (typeof cell === 'number') return String(cell);
  const text = FORMULA_START_PATTERN.test(cell) ? `'${cell}` : cell;
  return `"${text.replaceAll('"', '""')}"`;
}
