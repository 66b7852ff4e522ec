import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { strToU8, zipSync } from 'fflate';

import { getDistanceKm } from '../geo/coordinates';
import { BYTES_PER_MEGABYTE, MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from './limits';
import { parsePlaceFile } from './parsePlaceFile';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');
const FIXTURE_NAMES = readdirSync(FIXTURE_DIRECTORY).filter((name) => !name.includes('.expected.'));

const readFixture = (name) => new Uint8Array(readFileSync(path.join(FIXTURE_DIRECTORY, name)));
const readFixtureText = (name) => Buffer.from(readFixture(name)).toString();
const readExpectedPlaces = (name) =>
  JSON.parse(readFixtureText(`${path.parse(name).name}.expected.json`));
const parseFixture = (name) => parsePlaceFile(name, readFixture(name));
const parseText = (name, text) => parsePlaceFile(name, strToU8(text));

test.each(FIXTURE_NAMES)('reads the places of %s', (name) => {
  expect(parseFixture(name).places).toMatchObject(readExpectedPlaces(name));
});

test.each(FIXTURE_NAMES.filter((name) => !/\.(zip|kmz)$/.test(name)))(
  'reads %s with a byte-order mark and CRLF',
  (name) => {
    const text = readFixtureText(name)
      .replace(/^\ufeff?/, '\ufeff')
      .replace(/\r?\n/g, '\r\n');
    expect(parseText(name, text).places).toMatchObject(readExpectedPlaces(name));
  },
);

test.each([
  ['takeout-list-blank-row.csv', { rowIndex: 5, reason: 'notAPlace', name: 'Ten packing tips' }],
  ['takeout-saved-places-new.json', { rowIndex: 4, reason: 'unidentified' }],
  ['my-maps-layers.kml', { rowIndex: 2, reason: 'notAPoint', name: 'Promenade walk' }],
  ['my-maps-network-link.kmz', { rowIndex: 0, reason: 'networkLink' }],
])('reports the skipped row of %s', (name, expected) => {
  expect(parseFixture(name).skippedRows).toMatchObject([expected]);
});

test.each([
  ['takeout-list-blank-row.csv', ['takeout-list-blank-row']],
  ['my-maps-address-only.kmz', ['museums']],
  ['osmand-favorites.gpx', ['Iceland']],
  ['mapstr-table.csv', ['Café', 'Venice']],
  ['mapstr-export.zip', ['Café', 'To try']],
])('reads the tags and list name of %s', (name, expected) => {
  expect(parseFixture(name).places[0].tags).toEqual(expected);
});

test('derives an approximate location from a Google list row', () => {
  const [{ approximateLocation }] = parseFixture('takeout-list-blank-row.csv').places;
  expect(getDistanceKm(approximateLocation, { lat: 41.4145, lon: 2.1527 })).toBeLessThan(2);
});

test('reads a Google list whose headers are in an unknown language', () => {
  const text =
    'Otsikko,Muistiinpano,URL-osoite\nSauna,Hyvä,"https://www.google.com/maps/search/60.1,24.9"';
  expect(parseText('Helsinki.csv', text).places).toMatchObject([
    { name: 'Sauna', notes: 'Hyvä', lat: 60.1 },
  ]);
});

test.each(['标题,记事,网址,标签,评论', 'Название,Заметка,URL,Теги,Комментарий'])(
  'reads every column of a Google list under the header %s',
  (header) => {
    const text = `${header}\n,,,,\nSauna,Hot,"https://www.google.com/maps/search/60.1,24.9",Spa,Go`;
    expect(parseText('Finland.csv', text).places).toMatchObject([
      { name: 'Sauna', notes: 'Hot\nGo', lat: 60.1, tags: ['Spa', 'Finland'] },
    ]);
  },
);

test('reads every place file of a Takeout archive and ignores the others', () => {
  const archive = zipSync({
    'Takeout/Saved/Want to go.csv': readFixture('takeout-list-blank-row.csv'),
    'Takeout/My Maps/Vienna.kmz': readFixture('my-maps-address-only.kmz'),
    'Takeout/Maps/Settings.json': strToU8('{"units":"km"}'),
    'Takeout/archive_browser.html': strToU8('<html>'),
  });
  const { places } = parsePlaceFile('takeout.zip', archive);
  expect(places.map((place) => place.tags[0])).toEqual([
    ...Array(3).fill('Want to go'),
    ...['museums', 'museums', undefined],
  ]);
});

describe('spreadsheets', () => {
  test.each([
    ['semicolons and decimal commas', 'Name;Latitude;Longitude\nLouvre;48,86;-2,5'],
    ['tabs and other header case', 'NAME\tLAT\tlng\nLouvre\t48.86\t-2.5'],
    ['title rows and empty rows', 'Places\nParis, 2026\n\nname,lat,lon\n,,\nLouvre,48.86,-2.5\n\n'],
    ['one coordinates column', 'Place,Coordinates\nLouvre,"48.86, -2.5"'],
    ['hemisphere letters', 'Name,Lat (°),Long (°)\nLouvre,48.86 N,2°30′W'],
    ['a WKT column', 'WKT,name\n"POINT (-2.5 48.86)",Louvre'],
    ['a pair in brackets', 'Name,GPS\nLouvre,"[48.86, -2.5]"'],
    ['a pair with an altitude', 'Name,GPS\nLouvre,"48.86,-2.5,0"'],
    ['a link as the address', 'Name,Address\nLouvre,"https://maps.google.com/?q=48.86,-2.5"'],
    ['German headers', 'Name;Breitengrad;Längengrad\nLouvre;48,86;−2,5'],
  ])('reads %s', (_, text) => {
    expect(parseText('places.csv', text)).toMatchObject({
      places: [{ name: 'Louvre', lat: 48.86, lon: -2.5 }],
      skippedRows: [],
    });
  });

  test.each(['0,0', 'n/a,n/a', '#DIV/0!,#DIV/0!', ','])(
    'treats the coordinates "%s" as missing',
    (cells) => {
      expect(parseText('a.csv', `name,lat,lon\nLouvre,${cells}`).places).toMatchObject([
        { lat: null, lon: null },
      ]);
    },
  );

  test.each([
    ['invalidCoordinates', 'Louvre,139.7,35.6'],
    ['invalidCoordinates', 'Louvre,48.86,'],
    ['invalidCoordinates', 'Louvre,48.860.611,2.3'],
    ['extraCells', 'Louvre,48,86,2,33,Mona Lisa'],
    ['summaryRow', 'Total,,,120'],
    ['summaryRow', 'Grand total:,12,12'],
    ['summaryRow', 'Total: 12 places'],
    ['notesTooLong', `Louvre,1,1,${'x'.repeat(10_001)}`],
    ['tooManyTags', `Louvre,1,1,,${[...Array(21).keys()].join('#')}`],
  ])('skips a row with %s', (reason, row) => {
    expect(parseText('a.csv', `name,lat,lon,notes,tags\n${row}`)).toMatchObject({
      places: [],
      skippedRows: [{ rowIndex: 1, reason }],
    });
  });

  test.each(['Total,48.86,2.3,', 'Total,,,Rue de Rivoli', 'Total Wine,,,'])(
    'keeps the place "%s"',
    (row) => {
      expect(parseText('a.csv', `name,lat,lon,address\n${row}`).places).toHaveLength(1);
    },
  );

  test('keeps a row whose link is a website, with the link in its notes', () => {
    expect(parseText('a.csv', 'Name,Notes,URL\nLucali,,https://example.com').places).toMatchObject([
      { name: 'Lucali', notes: 'https://example.com', sourceUrl: null },
    ]);
  });

  test('treats a short plus code as an address', () => {
    expect(parseText('a.csv', 'Name,Plus code\nTower,V75V+8Q Paris').places).toMatchObject([
      { lat: null, address: 'V75V+8Q Paris' },
    ]);
  });

  test.each([
    ['visited', ['TRUE', 'Yes!', 'x', '✅', 'sí', '2024-05-01', 'Done']],
    ['wishlist', ['FALSE', '☐', '❌', 'maybe', 'Not yet', '0']],
  ])('reads the status %s from the marks %j', (status, marks) => {
    const text = ['Name,Been?', ...marks.map((mark) => `A,${mark}`)].join('\n');
    const statuses = parseText('a.csv', text).places.map((place) => place.statedFields.status);
    expect(statuses).toEqual(marks.map(() => status));
  });

  test('negates an unsigned angle whose header names the south or the west', () => {
    const { places } = parseText('a.csv', 'Name,Latitude (°S),Longitude (W)\nA,22.95,43.21');
    expect(places).toMatchObject([{ lat: -22.95, lon: -43.21 }]);
  });

  test('joins the lines of a name', () => {
    expect(parseText('a.csv', 'name\n"Café\nde Flore"').places[0].name).toBe('Café de Flore');
  });

  test('shortens a long name and keeps it whole in the notes', () => {
    const name = 'x'.repeat(130);
    const [place] = parseText('a.csv', `name,lat,lon\n${name},1,1`).places;
    expect(place).toMatchObject({ name: `${'x'.repeat(119)}…`, notes: name });
  });
});

describe('refused files', () => {
  const oversizedBytes = new Uint8Array(MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE + 1);
  const truncate = (name) => readFixture(name).slice(0, -60);

  test.each([
    ['empty', 'a.csv', () => strToU8(' \n')],
    ['tooLarge', 'a.csv', () => oversizedBytes],
    ['tooLarge', 'a.zip', () => zipSync({ 'a.csv': oversizedBytes }, { level: 1 })],
    ['tooManyRows', 'a.csv', () => strToU8(`name\n${'A\n'.repeat(MAX_ROW_COUNT + 1)}`)],
    ['missingColumns', 'a.csv', () => strToU8('amount,currency\n1,EUR')],
    ['encoding', 'a.csv', () => Buffer.from('name\n\xcc\xee\xf1\xea\xe2\xe0', 'latin1')],
    ['encoding', 'a.csv', () => Buffer.from('\ufeffname\nCafé', 'utf16le')],
    ['encoding', 'a.csv', () => strToU8('name\nCafé\nCafé').slice(0, -1)],
    ['unsupported', 'photo.jpg', () => Uint8Array.of(0xff, 0xd8, 0xff)],
    ['unsupported', 'a.json', () => strToU8('// Places\n{\n"name"\n}')],
    ['unsupported', 'page.html', () => strToU8('<html><body></body></html>')],
    ['unsupported', 'photos.zip', () => zipSync({ 'a.png': strToU8('x') })],
    ['spreadsheet', 'a.xlsx', () => zipSync({ 'xl/workbook.xml': strToU8('<a/>') })],
    ['damaged', 'a.csv', () => strToU8('name,notes\nLouvre,"Mona')],
    ['damaged', 'a.kml', () => truncate('my-maps-layers.kml')],
    ['damaged', 'a.gpx', () => strToU8('<gpx><wpt lat="1" lon="1"><name>A</wpt></gpx>')],
    ['damaged', 'a.json', () => truncate('mapstr-points.geojson')],
    ['damaged', 'a.zip', () => truncate('mapstr-export.zip')],
  ])('throws %s for %s', (code, name, createBytes) => {
    expect(() => parsePlaceFile(name, createBytes())).toThrow(expect.objectContaining({ code }));
  });
});
