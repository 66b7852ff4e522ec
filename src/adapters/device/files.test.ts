import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { files } from './files';

jest.mock('expo-document-picker');
jest.mock('expo-sharing');
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));
// jest-expo replaces this package with stubs; its own in-memory native mock is more faithful.
jest.unmock('expo-file-system');

async function shareCsv(name) {
  await files.shareFile({ name, mimeType: 'text/csv', content: 'name\nNoodle Room' });
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

test('a cancelled picker resolves to null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFile()).toBeNull();
});

function createCachedFile() {
  const file = new File(Paths.cache, 'copy');
  file.write(Uint8Array.of(1, 2, 3));
  return file;
}

function pickFile({ uri }) {
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ name: 'a.kml', uri }] });
  return files.pickFile();
}

test('a picked file has its original name, its size and its bytes', async () => {
  const file = await pickFile(createCachedFile());
  expect(file).toMatchObject({ name: 'a.kml', byteLength: 3 });
  expect([...(await file.readBytes())]).toEqual([1, 2, 3]);
});

test('reading a picked file deletes its cached copy', async () => {
  const copy = createCachedFile();
  await (await pickFile(copy)).readBytes();
  expect(copy.exists).toBe(false);
});

test('a shared file holds its content', async () => {
  expect(await (await shareCsv('places.csv')).text()).toBe('name\nNoodle Room');
});

test('a file name cannot leave the outgoing directory', async () => {
  expect((await shareCsv('../Lyon / Nice #2.csv')).uri).toMatch(
    /\/outgoing\/\.\.-Lyon-Nice-2\.csv$/,
  );
});

test('sharing removes the file of the previous share', async () => {
  const previousFile = await shareCsv('first.csv');
  await shareCsv('second.csv');
  expect(previousFile.exists).toBe(false);
});

test('text is shared as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await files.shareText('Day 1');
  expect(share).toHaveBeenCalledWith({ message: 'Day 1' });
});

test.each([
  ['a file URL', (uri) => uri],
  ['a bare path', (uri) => uri.replace('file://', '')],
])('a view captured to %s is shared as a named PNG', async (_description, formatLocation) => {
  const captureLocation = formatLocation(createCachedFile().uri);
  jest.mocked(captureRef).mockResolvedValue(captureLocation);
  await files.shareViewAsImage({}, 'top-ten.png');

  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  expect(uri).toMatch(/\/top-ten\.png$/);
  expect(options).toEqual({ mimeType: 'image/png' });
  expect([...(await new File(uri).bytes())]).toEqual([1, 2, 3]);
  expect(releaseCapture).toHaveBeenLastCalledWith(captureLocation);
});
