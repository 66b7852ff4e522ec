import {
  getDistanceKm,
  getLongitudeScale,
  KM_PER_LATITUDE_DEGREE,
  type Coordinates,
} from '../geo/coordinates';
import { getGoogleCid } from '../links/featureId';
import { normalizeText } from '../text/normalizeText';

const DUPLICATE_RADIUS_KM = 0.075;
const CELL_DEGREES = DUPLICATE_RADIUS_KM / KM_PER_LATITUDE_DEGREE;
const NEIGHBOR_OFFSETS = [0, -1, 1];

/** A saved place, a draft or an imported row. `lat` and `lon` are null without a location. */
export interface PlaceIdentity {
  name: string;
  lat: number | null;
  lon: number | null;
  address: string | null;
  externalId: string | null;
  sourceUrl: string | null;
  isApproximate?: boolean;
}

function hasCoordinates<T extends PlaceIdentity>(item: T): item is T & Coordinates {
  return item.lat !== null && item.lon !== null;
}

function getCid({ sourceUrl }: PlaceIdentity): string | null {
  return sourceUrl ? getGoogleCid(sourceUrl) : null;
}

function haveDifferentCids(first: PlaceIdentity, second: PlaceIdentity): boolean {
  const cids = [getCid(first), getCid(second)];
  return !cids.includes(null) && cids[0] !== cids[1];
}

/** Groups `items` by key on the first look-up, and catches up with later items on each one. */
function createLazyLookup<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key | null) {
  const itemsByKey = new Map<Key | null, Item[]>();
  let indexedCount = 0;
  return (key: Key | null): readonly Item[] => {
    if (key === null) return [];
    if (indexedCount < items.length) {
      for (const item of items.slice(indexedCount)) {
        const itemKey = getKey(item);
        const group = itemsByKey.get(itemKey);
        if (group) group.push(item);
        else itemsByKey.set(itemKey, [item]);
      }
      indexedCount = items.length;
    }
    return itemsByKey.get(key) ?? [];
  };
}

function getRow(lat: number): number {
  return Math.floor(lat / CELL_DEGREES);
}

/**
 * Returns a function that lists the items of one grid row in the cells around a longitude. Rows have
 * fewer columns towards the poles, so that no cell is narrower than the radius.
 */
function createRowLookup<Item extends PlaceIdentity>(rowItems: readonly Item[], row: number) {
  const polewardScale = getLongitudeScale((Math.abs(row) + 2) * CELL_DEGREES);
  const columnCount = Math.max(1, Math.floor((360 * polewardScale) / CELL_DEGREES));
  const getColumn = (lon: number) => Math.floor(((lon + 180) / 360) * columnCount) % columnCount;
  const getByColumn = createLazyLookup(rowItems, ({ lon }) =>
    lon === null ? null : getColumn(lon),
  );
  return (lon: number): readonly Item[] => {
    const column = getColumn(lon);
    return getByColumn(column).concat(
      getByColumn((column + columnCount - 1) % columnCount),
      getByColumn((column + 1) % columnCount),
    );
  };
}

/**
 * Finds the item that is the same place as a candidate: the same `externalId` or Google place, or
 * the same normalised name within 75 m. A candidate without coordinates matches by name and address.
 */
export class DuplicateIndex<Item extends PlaceIdentity> {
  private readonly items: Item[] = [];
  private readonly getByExternalId = createLazyLookup(this.items, (item) => item.externalId);
  private readonly getByCid = createLazyLookup(this.items, getCid);
  private readonly getByName = createLazyLookup(this.items, (item) => normalizeName(item.name));
  private readonly getByNameAndAddress = createLazyLookup(this.items, getNameAndAddressKey);
  private readonly getByRow = createLazyLookup(this.items, ({ lat }) =>
    lat === null ? null : getRow(lat),
  );
  /** A row is divided into columns when a look-up first reaches it. */
  private readonly rowLookups = new Map<number, (lon: number) => readonly Item[]>();

  constructor(items: Iterable<Item> = []) {
    for (const item of items) this.add(item);
  }

  add(item: Item): void {
    this.items.push(item);
  }

  find(candidate: PlaceIdentity): Item | undefined {
    return (
      this.getByExternalId(candidate.externalId)[0] ??
      this.getByCid(getCid(candidate))[0] ??
      (hasCoordinates(candidate) ? this.findNearby(candidate) : this.findByName(candidate))
    );
  }

  private findNearby(candidate: PlaceIdentity & Coordinates): Item | undefined {
    const isDuplicate = (item: Item) =>
      hasCoordinates(item) &&
      getDistanceKm(item, candidate) <= DUPLICATE_RADIUS_KM &&
      normalizeName(item.name) === normalizeName(candidate.name) &&
      // Two branches of a chain can share an approximate location.
      !(candidate.isApproximate && haveDifferentCids(item, candidate));

    for (const rowOffset of NEIGHBOR_OFFSETS) {
      const row = getRow(candidate.lat) + rowOffset;
      const item = this.listItemsAround(row, candidate.lon).find(isDuplicate);
      if (item) return item;
    }
    return undefined;
  }

  private listItemsAround(row: number, lon: number): readonly Item[] {
    const rowItems = this.getByRow(row);
    if (rowItems.length === 0) return rowItems;
    const lookup = this.rowLookups.get(row) ?? createRowLookup(rowItems, row);
    this.rowLookups.set(row, lookup);
    return lookup(lon);
  }

  private findByName(candidate: PlaceIdentity): Item | undefined {
    const items = candidate.address
      ? this.getByNameAndAddress(getNameAndAddressKey(candidate))
      : this.getByName(normalizeName(candidate.name));
    return items.find((item) => !haveDifferentCids(item, candidate));
  }
}

/** A name of only symbols, such as an emoji, normalises to nothing and is compared as it is. */
function normalizeName(name: string): string {
  return normalizeText(name) || name;
}

function getNameAndAddressKey({ name, address }: PlaceIdentity): string | null {
  return address ? `${normalizeName(name)}\n${normalizeText(address)}` : null;
}
