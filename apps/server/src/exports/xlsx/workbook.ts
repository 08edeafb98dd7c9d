// The XLSX libraries either hold the whole workbook in memory or write without waiting for the disk.
import { fill } from '@timekeeping/contract';
import { type ZipEntry, zip } from '../zip.ts';
import { type Cell, type CellStyle, STYLES, type Style, text } from './cells.ts';

export interface Worksheet {
  /** With no character that XML or Excel reserves. */
  name: string;
  columns: { heading: string; width: number; style?: Style }[];
  /** In batches. A sheet's rows are read to the end before the next sheet is asked for. */
  rows: AsyncIterable<Cell[][]> | Iterable<Cell[][]>;
}

const XML = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATION = `${SCHEMAS}/officeDocument/2006/relationships`;

const letterOf = (column: number): string =>
  (column < 26 ? '' : letterOf(Math.floor(column / 26) - 1)) + String.fromCharCode(65 + (column % 26));

function rowXml(cells: Cell[], row: number) {
  const filled = cells.map((cell, column) => (cell ? `<c r="${letterOf(column)}${row}"${cell}</c>` : ''));
  return `<row r="${row}">${filled.join('')}</row>`;
}

async function* sheetXml({ columns, rows }: Worksheet) {
  const widths = columns.map(
    ({ width }, at) => `<col min="${at + 1}" max="${at + 1}" width="${width}" customWidth="1"/>`,
  );
  yield `${XML}<worksheet ${MAIN}><sheetPr><pageSetUpPr fitToPage="1"/></sheetPr><sheetViews><sheetView workbookViewId="0">`;
  yield '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>';
  yield `<cols>${widths.join('')}</cols><sheetData>`;
  yield rowXml(
    columns.map(({ heading, style = 'heading' }) => text(heading, style)),
    1,
  );
  let row = 1;
  for await (const batch of rows) yield batch.map((cells) => rowXml(cells, ++row)).join('');
  yield '</sheetData><pageSetup orientation="landscape" fitToHeight="0"/></worksheet>';
}

function stylesXml(daysUnit: string) {
  const styles: CellStyle[] = Object.values(STYLES);
  const list = (tag: string, items: string[]) => `<${tag} count="${items.length}">${items.join('')}</${tag}>`;
  const styleXml = ({ format, bold, align = 'general', indent = 0 }: CellStyle) =>
    `<xf numFmtId="${format}" fontId="${bold ? 1 : 0}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1" applyAlignment="1"><alignment horizontal="${align}" indent="${indent}"/></xf>`;
  return [
    `${XML}<styleSheet ${MAIN}>`,
    list(
      'numFmts',
      styles.flatMap(({ format, code }) =>
        code ? `<numFmt numFmtId="${format}" formatCode="${fill(code, { daysUnit })}"/>` : [],
      ),
    ),
    list(
      'fonts',
      ['', '<b/>'].map((weight) => `<font>${weight}<sz val="11"/><name val="Calibri"/></font>`),
    ),
    list(
      'fills',
      ['none', 'gray125'].map((pattern) => `<fill><patternFill patternType="${pattern}"/></fill>`),
    ),
    list('borders', ['<border><left/><right/><top/><bottom/><diagonal/></border>']),
    list('cellStyleXfs', ['<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>']),
    list('cellXfs', styles.map(styleXml)),
    '</styleSheet>',
  ];
}

const relationsXml = (parts: { type: string; path: string }[]) => [
  `${XML}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">`,
  ...parts.map(({ type, path }, at) => `<Relationship Id="rId${at + 1}" Type="${RELATION}/${type}" Target="${path}"/>`),
  '</Relationships>',
];

async function* entriesOf(sheets: AsyncIterable<Worksheet>, daysUnit: string): AsyncGenerator<ZipEntry> {
  const tabs = [];
  const parts = [];
  for await (const sheet of sheets) {
    const id: number = tabs.length + 1;
    const path = `worksheets/sheet${id}.xml`;
    tabs.push(`<sheet name="${sheet.name}" sheetId="${id}" r:id="rId${id}"/>`);
    parts.push({ type: 'worksheet', path });
    yield [`xl/${path}`, sheetXml(sheet)];
  }
  parts.push({ type: 'styles', path: 'styles.xml' });
  yield ['xl/styles.xml', stylesXml(daysUnit)];
  yield [
    'xl/workbook.xml',
    [
      `${XML}<workbook ${MAIN} xmlns:r="${RELATION}">`,
      `<bookViews><workbookView/></bookViews><sheets>${tabs.join('')}</sheets></workbook>`,
    ],
  ];
  yield ['xl/_rels/workbook.xml.rels', relationsXml(parts)];
  yield ['_rels/.rels', relationsXml([{ type: 'officeDocument', path: 'xl/workbook.xml' }])];
  yield [
    '[Content_Types].xml',
    [
      `${XML}<Types xmlns="${SCHEMAS}/package/2006/content-types">`,
      '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
      ...[{ type: 'sheet.main', path: 'workbook.xml' }, ...parts].map(
        ({ type, path }) =>
          `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`,
      ),
      '</Types>',
    ],
  ];
}

export const workbook = (sheets: AsyncIterable<Worksheet>, daysUnit: string) => zip(entriesOf(sheets, daysUnit));
