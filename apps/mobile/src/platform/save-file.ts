import { File as DeviceFile, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// React Native's Blob has no `arrayBuffer()`.
const bytesOf = (file: File) =>
  new Promise<ArrayBuffer>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as ArrayBuffer);
    reader.onerror = () => reject(reader.error);
    reader.readAsArrayBuffer(file);
  });

/** Opens the share sheet on a phone, and downloads in a browser. */
export async function saveFile(file: File): Promise<void> {
  const copy = new DeviceFile(Paths.cache, file.name.replace(/[/\\]/g, '-'));
  copy.create({ overwrite: true });
  await copy.write(await bytesOf(file));
  await shareAsync(copy.uri, { mimeType: file.type.split(';')[0], dialogTitle: file.name });
}
