import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from './files';

jest.mock('expo-document-picker');
jest.mock('expo-sharing');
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

test('a picked file has its original name, its size and its bytes', async () => {
  const copy = new File(Paths.cache, 'copy');
  copy.write(Uint8Array.of(1, 2, 3));
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ name: 'a.kml', uri: copy.uri }] });

  const file = await files.pickFile();
  expect(file).toMatchObject({ name: 'a.kml', byteLength: 3 });
  expect([...(await file.readBytes())]).toEqual([1, 2, 3]);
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
