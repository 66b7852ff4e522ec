import { mapInBatches, type Task } from '../task';
import { createFieldReader } from './columns';
import { isJsonObject, parseJson } from './decodeText';
import { ImportError } from './ImportError';
import { MAX_ROW_COUNT } from './limits';
import type { SourceRow } from './parseRow';
import { formatTagList } from './tagList';

/** Takeout nests fields under `Location` and its `Geo Coordinates`. */
const NESTED_FIELD_PATTERN = /^(location|geo coordinates)$/i;
const MAX_NESTING_DEPTH = 2;

type FieldReader = ReturnType<typeof createFieldReader>;

function formatScalar(value: unknown): string {
  if (typeof value === 'string') return value.replaceAll('\0', '');
  return typeof value === 'number' || typeof value === 'boolean' ? String(value) : '';
}

function listFields(properties: unknown, depth = 0): [string, string][] {
  if (!isJsonObject(properties) || depth > MAX_NESTING_DEPTH) return [];
  return Object.entries(properties).flatMap(([name, value]): [string, string][] => {
    if (isJsonObject(value) && NESTED_FIELD_PATTERN.test(name)) return listFields(value, depth + 1);
    if (!Array.isArray(value)) return [[name, formatScalar(value)]];
    // Mapstr's tags are objects with a name and a colour.
    const items = value.map((item: unknown) => formatScalar(isJsonObject(item) ? item.name : item));
    return /^(tags|labels)$/i.test(name) ? [[name, formatTagList(items)]] : [];
  });
}

function readFeature(feature: unknown, rowIndex: number, readFields: FieldReader): SourceRow {
  if (!isJsonObject(feature)) return { rowIndex, values: {} };
  const isFeature = 'geometry' in feature || 'properties' in feature;
  const values = readFields(listFields(isFeature ? feature.properties : feature));

  const { geometry } = feature;
  if (!isJsonObject(geometry)) return { rowIndex, values };
  if (geometry.type !== 'Point') return { rowIndex, values, skipReason: 'notAPoint' };

  const [lon, lat] = Array.isArray(geometry.coordinates)
    ? geometry.coordinates.map(formatScalar)
    : [];
  if (lat !== '0' || lon !== '0') return { rowIndex, values: { ...values, lat, lon } };
  // Takeout's comment on a feature at 0,0 only says that the location is missing.
  return { rowIndex, values: values.url ? { ...values, comment: undefined } : values };
}

function findFeatures(document: unknown): unknown[] | null {
  if (Array.isArray(document)) return document as unknown[];
  if (!isJsonObject(document)) return null;
  if (Array.isArray(document.features)) return document.features as unknown[];
  return document.type === 'Feature' ? [document] : null;
}

/** Reads GeoJSON, including Takeout's and Mapstr's, or an array of flat objects. */
export function* readJsonRows(fileName: string, text: string): Task<SourceRow[]> {
  const features = findFeatures(parseJson(fileName, text));
  if (!features) throw new ImportError('unsupported', fileName);
  if (features.length > MAX_ROW_COUNT) throw new ImportError('tooManyRows', fileName);
  const readFields = createFieldReader();
  return yield* mapInBatches(features, (feature, index) => readFeature(feature, index, readFields));
}
