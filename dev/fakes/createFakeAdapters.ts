import type { Adapters } from '../../src/adapters/types';
import { createHeadlessAdapters } from './createHeadlessAdapters';
import { FakeDatePicker, FakeMapMarker, FakeMapView } from './fakeViews';

/** Adapters for Jest tests that render screens. */
export function createFakeAdapters() {
  return {
    ...createHeadlessAdapters(),
    isMapAvailable: true,
    MapView: FakeMapView,
    MapMarker: FakeMapMarker,
    DatePicker: FakeDatePicker,
  } satisfies Adapters;
}
