import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import fc from 'fast-check';
import { strToU8 } from 'fflate';
import Papa from 'papaparse';

import { createPlace } from '../../testing/factories';
import { DEFAULT_IMPORT_OPTIONS, placeArbitrary } from '../../testing/files';
import { buildImportRecords } from '../import/buildImportRecords';
import { parsePlaceFile } from '../import/parsePlaceFile';
import { listNewRows, planImport } from '../import/planImport';
import { runTaskSync } from '../task';
import { EXPORT_FORMATS, exportPlaces } from './exportPlaces';

const formatFile = (places, format) => runTaskSync(exportPlaces(places, format));
const parseExport = (places, format) =>
  parsePlaceFile(`places.${format}`, strToU8(formatFile(places, format)));

describe.each(EXPORT_FORMATS)('%s', (format) => {
  test('imports again with every field, including privacy', () => {
    fc.assert(
      fc.property(placeArbitrary, (place) => {
        const [row] = listNewRows(runTaskSync(planImport(parseExport([place], format), [])));
        const identity = { id: place.id, createdAt: place.createdAt };
        expect(buildImportRecords(row, DEFAULT_IMPORT_OPTIONS, identity).place).toEqual(place);
      }),
      { seed: 6, numRuns: 500 },
    );
  });

  test('keeps the number and order of places', () => {
    fc.assert(
      fc.property(fc.array(placeArbitrary), (places) => {
        const names = parseExport(places, format).places.map((place) => place.name);
        expect(names).toEqual(places.map((place) => place.name));
      }),
      { seed: 6, numRuns: 50 },
    );
  });
});

test.each(['=1+1', '+34 600', '-cmd', '@SUM(A1)', '=A1\n=A2'])(
  'writes %j as text in CSV',
  (name) => {
    const [, cells] = Papa.parse(formatFile([createPlace({ name })], 'csv')).data;
    expect(cells[0]).toBe(`'${name}`);
  },
);

test.each(['kml', 'gpx'])('writes markup and control characters as well-formed %s', (format) => {
  const text = formatFile([createPlace({ name: '</name>&\u0007<b>' })], format);
  const document = new DOMParser({ onError: onErrorStopParsing }).parseFromString(text, 'text/xml');
  expect(Array.from(document.getElementsByTagName('name')).at(-1).textContent).toBe('</name>&<b>');
});
