import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { AdaptersContext } from '../../contexts/AdaptersContext';
import { NativeMapMarker, REDRAW_DURATION_MS } from './NativeMapMarker';
import { NativeMapView } from './NativeMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return createElement('MapView', props);
  }
  return { __esModule: true, default: MapView, Marker: 'Marker', Polyline: 'Polyline' };
});

const FRANCE = { lat: 46.6, lon: 2.4, latDelta: 12, lonDelta: 9 };
const PRESS_EVENT = {
  timeStamp: 1300,
  nativeEvent: { coordinate: { latitude: 48.85, longitude: 2.35 } },
};

function renderMap(props = {}) {
  const services = createFakeServices();
  render(
    <AdaptersContext value={services}>
      <NativeMapView accessibilityLabel="Map" initialRegion={FRANCE} isDark={false} {...props} />
    </AdaptersContext>,
  );
  return { ...services, map: screen.getByLabelText('Map') };
}

afterEach(() => jest.useRealTimers());

test('a long press reports its coordinates', () => {
  const onLongPress = jest.fn();
  fireEvent(renderMap({ onLongPress }).map, 'longPress', PRESS_EVENT);
  expect(onLongPress).toHaveBeenCalledWith({ lat: 48.85, lon: 2.35 });
});

test('a press on the map reports its coordinates', () => {
  const onPress = jest.fn();
  fireEvent(renderMap({ onPress }).map, 'press', PRESS_EVENT);
  expect(onPress).toHaveBeenCalledWith({ lat: 48.85, lon: 2.35 });
});

test('a press on a marker is not also a press on the map', () => {
  const onPress = jest.fn();
  const { map } = renderMap({ onPress });
  fireEvent(map, 'markerPress', { timeStamp: 1000 });
  fireEvent(map, 'press', PRESS_EVENT);
  expect(onPress).not.toHaveBeenCalled();
});

test('reports the initial region when the map is ready', () => {
  const onRegionChange = jest.fn();
  fireEvent(renderMap({ onRegionChange }).map, 'mapReady');
  expect(onRegionChange).toHaveBeenCalledWith(FRANCE);
});

test('a camera move waits until the map is ready and laid out', () => {
  const ref = createRef();
  const { map } = renderMap({ ref });
  act(() => ref.current.fitToPoints([{ lat: 10, lon: 20 }]));
  fireEvent(map, 'mapReady');
  expect(mockAnimateToRegion).not.toHaveBeenCalled();

  fireEvent(map, 'layout');
  expect(mockAnimateToRegion.mock.lastCall[0]).toMatchObject({ latitude: 10, longitude: 20 });
});

test('draws outlines and town names only while offline', () => {
  const { connectivity } = renderMap();
  expect(screen.queryByText('Paris')).toBeNull();

  act(() => connectivity.setOnline(false));
  expect(screen.getByText('Paris')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType('Polyline').length).toBeGreaterThan(100);
});

function createMarker(appearanceKey) {
  return (
    <NativeMapMarker id="a" lat={0} lon={0} accessibilityLabel="Pin" appearanceKey={appearanceKey}>
      <Text>1</Text>
    </NativeMapMarker>
  );
}

test('an Android marker tracks view changes only just after it mounts', () => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  render(createMarker('wishlist'));
  expect(screen.root.props.tracksViewChanges).toBe(true);

  act(() => jest.advanceTimersByTime(REDRAW_DURATION_MS));
  expect(screen.root.props.tracksViewChanges).toBe(false);
});

test.each([
  ['keeps', 'wishlist', true],
  ['replaces', 'visited', false],
])('%s a wishlist marker that renders again as %s', (_outcome, appearanceKey, expected) => {
  render(createMarker('wishlist'));
  const initialMarker = screen.root;
  screen.rerender(createMarker(appearanceKey));
  expect(screen.root === initialMarker).toBe(expected);
});
