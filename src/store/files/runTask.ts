import type { Task } from '../../domain/task';

/** Longer than a frame, because each pause costs about one. */
const TIME_SLICE_MS = 40;

export interface TaskControls {
  signal?: AbortSignal;
  onProgress?: (progress: number) => void;
}

/** Runs `task` in time slices, between which the UI can draw. Rejects when `signal` aborts. */
export async function runTask<Result>(
  task: Task<Result>,
  { signal, onProgress }: TaskControls = {},
): Promise<Result> {
  let progress = 0;
  for (;;) {
    onProgress?.(progress);
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal?.aborted) throw new Error('The task was aborted.');

    const deadline = performance.now() + TIME_SLICE_MS;
    do {
      const step = task.next();
      if (step.done) return step.value;
      progress = step.value;
    } while (performance.now() < deadline);
  }
}
