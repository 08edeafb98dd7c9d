import { setTimeout } from 'node:timers/promises';

/** Imports as one person, each step awaited to its end. */
export function importer({ companyId, branchId: firstBranchId }, { api }) {
  async function finished(job) {
    if (!['reading', 'importing', 'undoing'].includes(job.status)) return job;
    await setTimeout(20);
    return finished(await api.imports.get({ id: job.id }));
  }
  async function preview(kind, lines: string[], { branchId = firstBranchId, ...query } = {}) {
    const body = new Blob([lines.join('\n')], { type: 'text/csv' });
    return finished(await api.imports.upload({ params: { companyId }, query: { kind, branchId, ...query }, body }));
  }
  const start = async ({ id }) => finished(await api.imports.start({ id }));
  return {
    finished,
    preview,
    start,
    run: async (kind, lines: string[], query = {}) => start(await preview(kind, lines, query)),
    choose: async ({ id }, choices) => finished(await api.imports.choose({ id, ...choices })),
    undo: async ({ id }) => finished(await api.imports.undo({ id })),
  };
}

export const problemsOf = ({ preview }) => preview.problems.map(({ line, message }) => `${line} ${message}`);
