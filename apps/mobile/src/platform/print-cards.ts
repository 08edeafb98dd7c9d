export interface PrintedCard {
  title: string;
  lines: string[];
  /** A QR code's modules, as an SVG path in a square. */
  code: { path: string; side: number };
}

/** Only a browser prints. */
export const printCards: ((cards: PrintedCard[]) => void) | null = null;
