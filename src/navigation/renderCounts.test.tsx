import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { generateNKeysBetween } from 'fractional-indexing';

import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { FakeMapMarker } from '../../dev/fakes/fakeViews';
import { ScoreBadge } from '../components/ScoreBadge';
import { AppProviders } from '../contexts/AppProviders';
import { createUpsert } from '../domain/model/records';
import { commitChanges } from '../store/atlas/commitChanges';
import { selectTotals } from '../store/journal/journalSelectors';
import { updatePlace } from '../store/places/placeThunks';
import { createTestStore } from '../testing/createTestStore';
import { createPlace, createVisit } from '../testing/factories';
import { TabNavigator } from './TabNavigator';

// Each row of the three lists draws one score, so its renders count those of the rows.
jest.mock('../components/ScoreBadge', () => ({ ScoreBadge: jest.fn(() => null) }));
// FlashList draws no rows until it has measured them.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 }),
}));

const PLACE_COUNT = 6;
const places = Array.from({ length: PLACE_COUNT }, (_, index) =>
  createPlace({ name: `Place ${index}`, lat: 38.9 + index / 100, status: 'visited' }),
);

async function renderTabs() {
  const adapters = { ...createFakeAdapters(), MapMarker: jest.fn(FakeMapMarker) };
  const { store } = await createTestStore({ places, adapters });
  const sortKeys = generateNKeysBetween(null, null, PLACE_COUNT);
  const records = places.flatMap(({ id, category }, index) => [
    createUpsert('rankingEntry', { id, category, sortKey: sortKeys[index] }),
    createUpsert('visit', createVisit({ placeId: id })),
  ]);
  store.dispatch(commitChanges(records));
  // The tab navigator and the lists would otherwise update on timers, between the steps of a test.
  jest.useFakeTimers();
  render(
    <AppProviders adapters={adapters} store={store}>
      <TabNavigator />
    </AppProviders>,
  );
  await screen.findByLabelText('Show list');

  async function renamePlace() {
    jest.clearAllMocks();
    await act(async () => store.dispatch(updatePlace(places[2].id, { name: 'Renamed' })));
  }
  return { MapMarker: adapters.MapMarker, renamePlace };
}

afterEach(() => jest.useRealTimers());

function pressControl(label: string) {
  return act(async () => fireEvent.press(screen.getByLabelText(label)));
}

it('renders one pin after one edit', async () => {
  const { MapMarker, renamePlace } = await renderTabs();
  expect(screen.getAllByLabelText(/^Place \d/)).toHaveLength(PLACE_COUNT);
  await renamePlace();
  expect(MapMarker.mock.calls.map(([{ id }]) => id)).toEqual([places[2].id]);
});

it.each([
  ['the list', 'Show list'],
  ['Rankings', 'Rankings'],
  ['the Journal', 'Journal'],
])('renders one row of %s after one edit', async (_screenName, label) => {
  const { renamePlace } = await renderTabs();
  await pressControl(label);
  expect(screen.getAllByText(/^Place \d/)).toHaveLength(PLACE_COUNT);
  await renamePlace();
  expect(screen.getByText('Renamed')).toBeOnTheScreen();
  expect(ScoreBadge).toHaveBeenCalledTimes(1);
});

describe('a hidden tab', () => {
  async function renderHiddenJournal() {
    const tabs = await renderTabs();
    await pressControl('Journal');
    await pressControl('Map');
    return tabs;
  }

  it('runs no selector and renders no row after an edit', async () => {
    const { renamePlace } = await renderHiddenJournal();
    selectTotals.resetRecomputations();
    await renamePlace();
    expect(selectTotals.recomputations()).toBe(0);
    expect(ScoreBadge).not.toHaveBeenCalled();
  });

  it('shows the edit when it is selected again', async () => {
    const { renamePlace } = await renderHiddenJournal();
    await renamePlace();
    await pressControl('Journal');
    expect(screen.getByText('Renamed')).toBeOnTheScreen();
  });
});
