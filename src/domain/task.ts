/** Long synchronous work that yields its progress, from 0 to 1, wherever it may be paused. */
export type Task<Result> = Generator<number, Result, void>;

const BATCH_SIZE = 100;

export function runTaskSync<Result>(task: Task<Result>): Result {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}

/** Maps the progress of `task` onto the range from `start` to `end`. */
export function* scaleProgress<Result>(
  task: Task<Result>,
  start: number,
  end: number,
): Task<Result> {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    yield start + step.value * (end - start);
  }
}

export function* mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Task<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item, results.length));
    if (results.length % BATCH_SIZE === 0) yield results.length / items.length;
  }
  return results;
}
