import { getStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService, PickedFile, SharedFile } from '~/services/files';

async function pickFile(): Promise<PickedFile | null> {
  // File providers disagree on the MIME types of CSV and GeoJSON, so a filter would hide valid files.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  // `asset.size` is optional, so the size is read from the copy.
  return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
}

async function shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
  // The file stays in the cache: on Android the receiver can read it after `shareAsync` resolves.
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  // Bytes keep a leading byte order mark, which a native string conversion can drop.
  file.write(new TextEncoder().encode(text));
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export const fileService: FileService = {
  pickFile,
  shareFile,
  readClipboardText: () => getStringAsync(),
};
