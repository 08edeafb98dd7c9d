import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';

/** Downloads the export that was just generated, and gives the CSV's lines. */
export async function downloadedLines(page: Page): Promise<string[]> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  const file = await download;
  expect(file.suggestedFilename()).toMatch(/^timesheet_.+\.csv$/);
  const text = await readFile(await file.path(), 'utf8');
  expect(text[0]).toBe('\uFEFF');
  return text.slice(1).trimEnd().split('\r\n');
}
