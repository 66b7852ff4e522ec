import { createSyncScheduler } from './syncScheduler';

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function startScheduler(getOutcome) {
  const runTimes = [];
  const scheduler = createSyncScheduler(async () => {
    runTimes.push(Date.now());
    return getOutcome();
  });
  scheduler.requestSync();
  return { ...scheduler, runTimes };
}

it('doubles the retry delay up to one minute', async () => {
  const { runTimes } = startScheduler(() => false);
  await jest.advanceTimersByTimeAsync(190_000);
  expect(runTimes.map((time) => time / 1000)).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

it('does not repeat a run that succeeded', async () => {
  const { runTimes } = startScheduler(() => true);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(runTimes).toHaveLength(1);
});

it('merges the requests made during a run into one more run', async () => {
  const { runTimes, requestSync } = startScheduler(
    () => new Promise((resolve) => setTimeout(resolve, 500, true)),
  );
  await jest.advanceTimersByTimeAsync(100);
  requestSync();
  requestSync();
  await jest.advanceTimersByTimeAsync(5000);
  expect(runTimes).toHaveLength(2);
});

it('does not retry after it is stopped', async () => {
  const { runTimes, stop } = startScheduler(() => false);
  await jest.advanceTimersByTimeAsync(100);
  stop();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(runTimes).toHaveLength(1);
});
