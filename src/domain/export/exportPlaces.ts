import Papa from 'papaparse';

import { FORMULA_PATTERN } from '../import/formulaEscape';
import { createPlaceFields, type Place, type PlaceFields } from '../model/place';
import { mapInBatches, type Task } from '../task';
import { getExtendedFields } from './exportedFields';
import { GPX_LAYOUT, KML_LAYOUT } from './xmlFormats';

export const EXPORT_FORMATS = ['csv', 'kml', 'gpx', 'geojson'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const MIME_TYPES: Record<ExportFormat, string> = {
  csv: 'text/csv',
  kml: 'application/vnd.google-earth.kml+xml',
  gpx: 'application/gpx+xml',
  geojson: 'application/geo+json',
};

interface FileLayout {
  header: string;
  separator: string;
  footer: string;
  formatPlace: (place: Place) => string;
}

function getCsvRecord(place: PlaceFields) {
  const { name, lat, lon, notes } = place;
  return { name, latitude: lat, longitude: lon, notes, ...getExtendedFields(place) };
}

const CSV_HEADERS = Object.keys(getCsvRecord(createPlaceFields({ lat: 0, lon: 0 })));

const CSV_LAYOUT: FileLayout = {
  // Excel reads a file as UTF-8 only after a byte-order mark.
  header: `\ufeff${CSV_HEADERS.join(',')}\r\n`,
  separator: '\r\n',
  footer: '\r\n',
  formatPlace: (place) =>
    Papa.unparse([Object.values(getCsvRecord(place))], { escapeFormulae: FORMULA_PATTERN }),
};

const GEOJSON_LAYOUT: FileLayout = {
  header: '{"type":"FeatureCollection","features":[\n',
  separator: ',\n',
  footer: '\n]}\n',
  formatPlace: (place) =>
    JSON.stringify({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [place.lon, place.lat] },
      properties: {
        name: place.name,
        notes: place.notes,
        ...getExtendedFields(place),
        tags: place.tags,
      },
    }),
};

const LAYOUTS: Record<ExportFormat, FileLayout> = {
  csv: CSV_LAYOUT,
  kml: KML_LAYOUT,
  gpx: GPX_LAYOUT,
  geojson: GEOJSON_LAYOUT,
};

/** Returns the text of a file that `parsePlaceFile` reads back to the same places. */
export function* exportPlaces(places: readonly Place[], format: ExportFormat): Task<string> {
  const { header, separator, footer, formatPlace } = LAYOUTS[format];
  const entries = yield* mapInBatches(places, formatPlace);
  return header + entries.join(separator) + footer;
}
