import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { Files, OutgoingFile } from '../types';

const OUTGOING_DIRECTORY_NAME = 'outgoing';

/** The receiving app may read the file after the sheet closes, so the next share removes it. */
async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const directory = new Directory(Paths.cache, OUTGOING_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
  directory.create();

  // `name` can contain a trip's title, and `File` treats it as part of a URL.
  const file = new File(directory, name.replace(/[^\p{L}\p{N}._-]+/gu, '-'));
  file.create();
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export const files: Files = {
  async pickFile() {
    // No type filter: the systems do not know the types of KML, GPX or GeoJSON files.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    const readBytes = () => file.bytes().finally(() => file.delete());
    return { name: asset.name, byteLength: file.size, readBytes };
  },
  shareFile,
  async shareText(message) {
    await Share.share({ message });
  },
  async shareViewAsImage(view, fileName) {
    const capturePath = await captureRef(view, { format: 'png' });
    // The result is a file URL on Android and a bare path on iOS.
    const content = await new File(capturePath.replace(/^\//, 'file:///')).bytes();
    releaseCapture(capturePath);
    await shareFile({ name: fileName, mimeType: 'image/png', content });
  },
};
