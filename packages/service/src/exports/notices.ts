import { EXPORT_REFUSALS, type ExportNotice } from '@timekeeping/contract';

const MAX_NAMES = 50;

export class ExportRefused extends Error {}

const isRefusal = ({ reason }: ExportNotice) => EXPORT_REFUSALS.some((refusal) => refusal === reason);

/** What a format has to say about its file. It is all said at once, so that one round of fixes is enough. */
export class Notices {
  found: ExportNotice[] = [];

  /** With no names, there is nothing to say. */
  add(reason: ExportNotice['reason'], about: { name: string }[]): void {
    if (about.length === 0) return;
    this.found.push({ reason, count: about.length, names: about.slice(0, MAX_NAMES).map(({ name }) => name) });
  }

  stopIfRefused(): void {
    if (!this.found.some(isRefusal)) return;
    this.found = this.found.filter(isRefusal);
    throw new ExportRefused();
  }
}
