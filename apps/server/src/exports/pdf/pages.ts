import PDFDocument from 'pdfkit';
import { fontFile } from '../../paths.ts';

/** The foot of the A4 page stays empty, so that it also prints on US Letter. */
const [LEFT, TOP, BOTTOM] = [42, 40, 760];
export const WIDTH = 511;
const GAP = 6;
const PADDING = 2.4;

const LOOKS = {
  title: { font: 'bold', size: 16, colour: '#15191B' },
  heading: { font: 'bold', size: 10.5, colour: '#15191B' },
  strong: { font: 'bold', size: 8.5, colour: '#15191B' },
  body: { font: 'regular', size: 8.5, colour: '#15191B' },
  muted: { font: 'regular', size: 8.5, colour: '#515A5E' },
  label: { font: 'bold', size: 7.5, colour: '#515A5E' },
};
type Look = keyof typeof LOOKS;

export interface Column {
  heading: string;
  width: number;
  align?: 'right';
}

/** A document that is written from top to bottom, and starts a new page when something does not fit. */
export class Pages {
  readonly document: PDFKit.PDFDocument;
  #y = TOP;
  #pageNumber = 0;
  #footer = (_page: number) => '';

  constructor(options: Pick<PDFKit.PDFDocumentOptions, 'info' | 'lang'>) {
    this.document = new PDFDocument({
      ...options,
      size: 'A4',
      margin: 0,
      autoFirstPage: false,
      font: fontFile('400Regular'),
    })
      .registerFont('regular', fontFile('400Regular'))
      .registerFont('bold', fontFile('600SemiBold'));
  }

  /** Starts on a new page, counted from 1 again. */
  begin(footer: (page: number) => string) {
    [this.#footer, this.#pageNumber] = [footer, 0];
    this.#addPage();
  }

  skip(height: number) {
    this.#y += height;
  }

  /** Says whether that took a new page. */
  makeRoom(height: number): boolean {
    const full = this.#y + height > BOTTOM;
    if (full) this.#addPage();
    return full;
  }

  paragraph(text: string, look: Look) {
    this.#y = this.#use(look).text(printable(text), LEFT, this.#y, { width: WIDTH }).y;
  }

  /** The headings repeat on each page. */
  table(columns: Column[], rows: { cells: string[]; look?: Look }[]) {
    const headings = columns.map(({ heading }) => heading);
    const addHeadings = () => this.#row(columns, headings, 'label', this.#heightOf(columns, headings, 'label'));
    addHeadings();
    for (const { cells, look = 'body' } of rows) {
      const height = this.#heightOf(columns, cells, look);
      if (this.makeRoom(height)) addHeadings();
      this.#row(columns, cells, look, height);
    }
  }

  signatures(labels: string[]) {
    this.makeRoom(64);
    this.skip(50);
    const width = (WIDTH + 30) / labels.length;
    labels.forEach((label, at) => {
      this.#rule(LEFT + at * width, width - 30, '#15191B');
      this.#use('muted').text(label, LEFT + at * width, this.#y + 3, { width: width - 30 });
    });
  }

  #addPage() {
    this.document.addPage();
    this.#y = TOP;
    this.#use('muted').text(printable(this.#footer(++this.#pageNumber)), LEFT, BOTTOM + 8, { width: WIDTH });
  }

  #use(look: Look) {
    const { font, size, colour } = LOOKS[look];
    return this.document.font(font, size).fillColor(colour);
  }

  #rule(x: number, width: number, colour: string) {
    this.document
      .moveTo(x, this.#y)
      .lineTo(x + width, this.#y)
      .lineWidth(0.5)
      .stroke(colour);
  }

  /** Wrapping is the slow part of a page, and few cells need it. */
  #fits(cell: string, { width }: Column) {
    return !cell.includes('\n') && this.document.widthOfString(cell) <= width - GAP;
  }

  #heightOf(columns: Column[], cells: string[], look: Look) {
    const { font, size } = LOOKS[look];
    const document = this.document.font(font, size);
    const heights = columns.map((column, at) => {
      const cell = cells[at] ?? '';
      return this.#fits(cell, column) ? 0 : document.heightOfString(printable(cell), { width: column.width - GAP });
    });
    return Math.max(document.currentLineHeight(true), ...heights) + 2 * PADDING;
  }

  #row(columns: Column[], cells: string[], look: Look, height: number) {
    const document = this.#use(look);
    let x = LEFT;
    columns.forEach((column, at) => {
      const { width, align } = column;
      const cell = printable(cells[at] ?? '');
      const y = this.#y + PADDING;
      if (!this.#fits(cell, column)) document.text(cell, align ? x + GAP : x, y, { width: width - GAP, align });
      else if (cell) document.text(cell, align ? x + width - document.widthOfString(cell) : x, y, { lineBreak: false });
      x += width;
    });
    this.#y += height;
    this.#rule(LEFT, WIDTH, look === 'body' ? '#CDD2CB' : '#515A5E');
  }
}

/** Accents are joined to their letters, and a control character, which would print as a box, becomes a space. */
const printable = (text: string) => text.normalize().replace(/(?!\n)\p{Cc}/gu, ' ');
