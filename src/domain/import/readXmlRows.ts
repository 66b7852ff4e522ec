import type { Task } from '../task';
import { createFieldReader } from './columns';
import { ImportError } from './ImportError';
import { MAX_ROW_COUNT } from './limits';
import type { SourceRow } from './parseRow';
import { convertHtmlToText, findChild, visitXmlElements, type XmlElement } from './xmlElements';

const KML_SHAPES = new Set([
  'LineString',
  'LinearRing',
  'Polygon',
  'MultiGeometry',
  'Track',
  'MultiTrack',
  'Model',
]);
const UNNAMED_LAYER_PATTERN =
  /^(untitled layer|unbenannte ebene|capa sin (nombre|título)|calque sans titre|livello senza titolo|camada sem título)$/i;

type Field = [name: string, value: string];
type XmlRecord = Pick<SourceRow, 'listName' | 'skipReason'> & { fields: Field[] };

function getChildText(element: XmlElement | undefined, name: string): string {
  return findChild(element, name)?.text.trim() ?? '';
}

function listChildFields(element: XmlElement, names: string[]): Field[] {
  return names.map((name) => [name, getChildText(element, name)]);
}

function listExtendedData(placemark: XmlElement): Field[] {
  return (findChild(placemark, 'ExtendedData')?.children ?? []).flatMap((data): Field[] =>
    data.name === 'SchemaData'
      ? data.children.map((field) => [field.attributes.name ?? '', field.text])
      : [[data.attributes.name ?? '', getChildText(data, 'value')]],
  );
}

function getLayerName(ancestors: readonly XmlElement[]): string | undefined {
  const parent = ancestors.at(-1);
  // My Maps names a layer after the spreadsheet that it was imported from.
  const name = getChildText(parent, 'name').replace(/\.(csv|xlsx|kml|kmz|gpx)$/i, '');
  return parent?.name === 'Folder' && !UNNAMED_LAYER_PATTERN.test(name) ? name : undefined;
}

function readPlacemark(placemark: XmlElement, ancestors: readonly XmlElement[]): XmlRecord {
  const point = findChild(findChild(placemark, 'MultiGeometry') ?? placemark, 'Point');
  const [lon = '', lat = ''] = getChildText(point, 'coordinates').split(',');
  const isShape = !point && placemark.children.some((child) => KML_SHAPES.has(child.name));
  return {
    fields: [
      ...listChildFields(placemark, ['name', 'address']),
      ['description', convertHtmlToText(getChildText(placemark, 'description'))],
      ['latitude', lat],
      ['longitude', lon],
      ...listExtendedData(placemark),
    ],
    listName: getLayerName(ancestors),
    skipReason: isShape ? 'notAPoint' : undefined,
  };
}

function readWaypoint(waypoint: XmlElement): XmlRecord {
  const extensions = findChild(waypoint, 'extensions')?.children ?? [];
  return {
    fields: [
      ...listChildFields(waypoint, ['name', 'desc', 'cmt']),
      ['latitude', waypoint.attributes.lat ?? ''],
      ['longitude', waypoint.attributes.lon ?? ''],
      ['link', findChild(waypoint, 'link')?.attributes.href ?? ''],
      ...extensions.map(({ name, text }): Field => [name, text]),
    ],
    // OsmAnd writes the favourite's group here.
    listName: getChildText(waypoint, 'type'),
  };
}

function readRecord(element: XmlElement, ancestors: readonly XmlElement[]): XmlRecord | null {
  switch (element.name) {
    case 'Placemark':
      return readPlacemark(element, ancestors);
    case 'wpt':
      return readWaypoint(element);
    case 'NetworkLink':
      return { fields: listChildFields(element, ['name']), skipReason: 'networkLink' };
    case 'trk':
    case 'rte':
      return { fields: listChildFields(element, ['name']), skipReason: 'notAPoint' };
    default:
      return null;
  }
}

/** Reads KML placemarks and GPX waypoints. */
export function* readXmlRows(fileName: string, text: string): Task<SourceRow[]> {
  const rows: SourceRow[] = [];
  const readFields = createFieldReader();

  yield* visitXmlElements(fileName, text, (element, ancestors) => {
    const rootName = (ancestors[0] ?? element).name;
    if (rootName !== 'kml' && rootName !== 'gpx') throw new ImportError('unsupported', fileName);
    const record = readRecord(element, ancestors);
    if (!record) return element.name === 'trkpt';

    const { fields, listName, skipReason } = record;
    rows.push({ rowIndex: rows.length, values: readFields(fields), listName, skipReason });
    if (rows.length > MAX_ROW_COUNT) throw new ImportError('tooManyRows', fileName);
    return true;
  });
  return rows;
}
