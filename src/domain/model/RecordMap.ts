interface Identified {
  id: string;
}

function indexByIds(records: readonly Identified[]): Map<string, number> {
  const indexById = new Map<string, number>();
  records.forEach(({ id }, index) => indexById.set(id, index));
  return indexById;
}

/**
 * An immutable map of records by id, in insertion order. Copying a `Map` for each edit hashes every id
 * again, so an edit here copies only the array of records, and the versions share one id index.
 */
export class RecordMap<Item extends Identified> implements ReadonlyMap<string, Item> {
  constructor(
    private readonly records: readonly Item[] = [],
    /** Only grows. An id that a later version appended points past the end of `records`. */
    private readonly indexById = indexByIds(records),
  ) {}

  get size(): number {
    return this.records.length;
  }

  get(id: string): Item | undefined {
    const index = this.indexById.get(id);
    return index === undefined ? undefined : this.records[index];
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  /** Returns a map with each record inserted or replaced, and deleted where it is null. */
  withChanges(recordsById: ReadonlyMap<string, Item | null>): RecordMap<Item> {
    const isLatestVersion = this.indexById.size === this.size;
    const indexById = isLatestVersion ? this.indexById : indexByIds(this.records);
    const records = this.records.slice();
    let hasDeletion = false;
    recordsById.forEach((record, id) => {
      if (record === null) {
        hasDeletion ||= indexById.has(id);
        return;
      }
      const index = indexById.get(id) ?? records.length;
      indexById.set(id, index);
      records[index] = record;
    });
    if (hasDeletion) return new RecordMap(records.filter(({ id }) => recordsById.get(id) !== null));
    return new RecordMap(records, indexById);
  }

  toArray(): readonly Item[] {
    return this.records;
  }

  forEach(callback: (record: Item, id: string, map: this) => void): void {
    for (const record of this.records) callback(record, record.id, this);
  }

  keys() {
    return this.records.map(({ id }) => id).values();
  }

  values() {
    return this.records.values();
  }

  entries() {
    return this.records.map((record): [string, Item] => [record.id, record]).values();
  }

  [Symbol.iterator]() {
    return this.entries();
  }
}
