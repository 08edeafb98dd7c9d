// A browser reads the address some time after the click.
const KEEP_URL_MS = 60_000;

export async function saveFile(file: File): Promise<void> {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_URL_MS);
}
