import type { Coordinates } from '../geo/coordinates';
import {
  createPlaceFields,
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TAG_COUNT,
  type PlaceStatus,
} from '../model/place';
import { DuplicateIndex, type PlaceIdentity } from '../places/DuplicateIndex';
import { suggestCategory } from '../places/suggestCategory';
import { mapInBatches, type Task } from '../task';
import { containsWords } from '../text/containsWords';
import { toSingleLine } from '../text/toSingleLine';
import { truncateText } from '../text/truncateText';
import type { ParsedPlace, ParsedPlaceFile, SkippedRow } from './parsedPlace';
import type { UnlocatedPlaceFields } from './queuedImport';

const NAME_DECIMAL_COUNT = 4;

export interface PlannedRow extends UnlocatedPlaceFields {
  lat: number | null;
  lon: number | null;
  /** False when the batch's status applies. */
  hasOwnStatus: boolean;
}

/** What importing a file would do. Each row of the file is in exactly one list. */
export interface ImportPlan {
  exactRows: PlannedRow[];
  approximateRows: PlannedRow[];
  unlocatedRows: PlannedRow[];
  duplicateRows: PlannedRow[];
  skippedRows: SkippedRow[];
}

export interface ImportOptions {
  /** For rows that state none. */
  status: PlaceStatus;
  /** A row that the file marks private stays private either way. */
  isPrivate: boolean;
  /** When false, rows with an estimated location are queued. */
  savesApproximatePins: boolean;
}

function getLocation({ lat, lon, approximateLocation }: ParsedPlace): Coordinates | null {
  return lat !== null && lon !== null ? { lat, lon } : approximateLocation;
}

function getFallbackName(address: string | null, location: Coordinates | null): string {
  if (address || !location) {
    const text = address ?? '';
    return truncateText(toSingleLine(text) || text, MAX_NAME_LENGTH);
  }
  return `${location.lat.toFixed(NAME_DECIMAL_COUNT)}, ${location.lon.toFixed(NAME_DECIMAL_COUNT)}`;
}

/** Adds the city and country columns, without which geocoding could pick another town's street. */
function getFullAddress({ address, statedFields: { city, country } }: ParsedPlace): string | null {
  const missingParts = [city, country].filter(
    (part) => part && !containsWords(address ?? '', part),
  );
  const fullAddress = [address, ...missingParts].filter(Boolean).join(', ');
  return truncateText(fullAddress, MAX_ADDRESS_LENGTH) || null;
}

function createRow(place: ParsedPlace): PlannedRow {
  const { statedFields, tags, categoryHint } = place;
  const location = getLocation(place);
  const name = place.name ?? getFallbackName(place.address, location);
  const category =
    statedFields.category ??
    (categoryHint ? suggestCategory(categoryHint, [name, ...tags]) : suggestCategory(name, tags));
  return {
    ...createPlaceFields({ lat: 0, lon: 0, ...statedFields }),
    name,
    lat: location?.lat ?? null,
    lon: location?.lon ?? null,
    address: location ? place.address : getFullAddress(place),
    category,
    notes: place.notes ?? '',
    tags,
    sourceUrl: place.sourceUrl,
    isApproximate: place.approximateLocation !== null || statedFields.isApproximate === true,
    hasOwnStatus: statedFields.status !== undefined,
  };
}

/** Keeps what a second mention of a place adds, such as another list's name. */
function mergeRow(target: PlannedRow, row: PlannedRow): void {
  target.tags = [...new Set([...target.tags, ...row.tags])].slice(0, MAX_TAG_COUNT);
  target.isPrivate ||= row.isPrivate;
  if (target.category === 'Other') target.category = row.category;
  const notes = `${target.notes}\n${row.notes}`.trim();
  if (!target.notes.includes(row.notes) && notes.length <= MAX_NOTES_LENGTH) target.notes = notes;
}

function getNewRows(plan: ImportPlan, row: PlannedRow): PlannedRow[] {
  if (row.lat === null) return plan.unlocatedRows;
  return row.isApproximate ? plan.approximateRows : plan.exactRows;
}

/** Sorts a file's rows against `knownPlaces`, the saved and queued ones, and against each other. */
export function* planImport(
  { places, skippedRows }: ParsedPlaceFile,
  knownPlaces: readonly PlaceIdentity[],
): Task<ImportPlan> {
  const plan: ImportPlan = {
    exactRows: [],
    approximateRows: [],
    unlocatedRows: [],
    duplicateRows: [],
    skippedRows,
  };
  const knownIndex = new DuplicateIndex(knownPlaces);
  const plannedIndex = new DuplicateIndex<PlannedRow>();
  // Rows with coordinates go first, so that they win over a list's mention of the same place.
  const orderedPlaces = [
    ...places.filter((place) => place.lat !== null),
    ...places.filter((place) => place.lat === null),
  ];

  yield* mapInBatches(orderedPlaces, (place) => {
    const row = createRow(place);
    const plannedRow = plannedIndex.find(row);
    if (plannedRow) mergeRow(plannedRow, row);
    if (plannedRow ?? knownIndex.find(row)) {
      plan.duplicateRows.push(row);
    } else {
      plannedIndex.add(row);
      getNewRows(plan, row).push(row);
    }
  });
  return plan;
}

export function listNewRows(plan: ImportPlan): PlannedRow[] {
  return [...plan.exactRows, ...plan.approximateRows, ...plan.unlocatedRows];
}
