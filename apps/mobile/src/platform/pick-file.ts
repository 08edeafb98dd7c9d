import { getDocumentAsync } from 'expo-document-picker';

/** Null if the person picks none. Any type is offered, since time clocks name their logs as they please. */
export async function pickFile(): Promise<{ name: string; content: Blob } | null> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset) return null;
  // Only a browser hands over the file itself.
  return { name: asset.name, content: asset.file ?? (await (await fetch(asset.uri)).blob()) };
}
