import { renderHook } from '@testing-library/react-native';

import { createFakeAdapters } from '../../../dev/fakes/createFakeAdapters';
import { AdaptersContext } from '../../contexts/AdaptersContext';
import { useReorderHandlers } from './useReorderHandlers';

jest.useFakeTimers();

/** Drags the first row through `indexes`, and drops it at the last of them. */
async function dragFirstRow(indexes: number[]) {
  const adapters = createFakeAdapters();
  const callbacks = { onMove: jest.fn(), onHold: jest.fn() };
  const { result } = renderHook(() => useReorderHandlers(callbacks), {
    wrapper: ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>,
  });
  result.current.onDragStart();
  indexes.forEach(() => result.current.onIndexChange());
  result.current.onDragEnd({ from: 0, to: indexes.at(-1) ?? 0 });
  await jest.advanceTimersByTimeAsync(1);
  return { ...callbacks, handlers: result.current };
}

it('moves a dropped row once', async () => {
  const { handlers, onMove } = await dragFirstRow([1, 2]);
  handlers.onReorder({ from: 0, to: 2 });
  jest.runAllTimers();
  expect(onMove.mock.calls).toEqual([[0, 2]]);
});

it('moves a dropped row when the list skips onReorder', async () => {
  const { onMove } = await dragFirstRow([1, 2]);
  jest.runAllTimers();
  expect(onMove.mock.calls).toEqual([[0, 2]]);
});

it('reports a hold when the row never leaves its slot', async () => {
  const { onHold } = await dragFirstRow([]);
  expect(onHold).toHaveBeenCalledWith(0);
});

it('reports no hold when the row is dragged away and back', async () => {
  const { onHold } = await dragFirstRow([1, 0]);
  expect(onHold).not.toHaveBeenCalled();
});
