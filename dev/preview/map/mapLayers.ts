import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';

import { darkMapColors, lightMapColors } from '../../../src/styles/mapColors';

const USER_LOCATION_COLOR = '#1A73E8';
/** At the latitude of Washington. */
const METERS_PER_PIXEL_AT_ZOOM_0 = 60_900;
const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

/** Returns a line width that keeps its size on the ground at every zoom. */
function getGroundWidth(meters: ExpressionSpecification | number): ExpressionSpecification {
  const getPixels = (zoom: number): ExpressionSpecification => [
    '*',
    meters,
    2 ** zoom / METERS_PER_PIXEL_AT_ZOOM_0,
  ];
  return ['interpolate', ['exponential', 2], ['zoom'], 0, getPixels(0), 20, getPixels(20)];
}

export function createMapLayers(isDark: boolean): LayerSpecification[] {
  const colors = isDark ? darkMapColors : lightMapColors;
  return [
    { id: 'water', type: 'background', paint: { 'background-color': colors.water } },
    { id: 'land', type: 'fill', source: 'countries', paint: { 'fill-color': colors.land } },
    {
      id: 'borders',
      type: 'line',
      source: 'countries',
      paint: { 'line-color': colors.border, 'line-width': 0.7 },
    },
    {
      id: 'sketchLand',
      type: 'fill',
      source: 'sketchLand',
      minzoom: 8,
      paint: { 'fill-color': colors.land },
    },
    {
      id: 'grid',
      type: 'line',
      source: 'grid',
      minzoom: 9.5,
      paint: {
        'line-color': colors.street,
        'line-width': getGroundWidth(['case', ['get', 'isMajor'], 28, 12]),
        'line-opacity': 0.8,
      },
    },
    {
      id: 'parks',
      type: 'fill',
      source: 'parks',
      minzoom: 8,
      paint: { 'fill-color': colors.park },
    },
    {
      id: 'rivers',
      type: 'line',
      source: 'rivers',
      minzoom: 7,
      layout: ROUND_LINE,
      paint: { 'line-color': colors.water, 'line-width': getGroundWidth(['get', 'widthMeters']) },
    },
    {
      id: 'avenues',
      type: 'line',
      source: 'avenues',
      minzoom: 9.5,
      layout: ROUND_LINE,
      paint: { 'line-color': colors.street, 'line-width': getGroundWidth(48) },
    },
    {
      id: 'polylines',
      type: 'line',
      source: 'polylines',
      layout: ROUND_LINE,
      paint: {
        'line-color': ['get', 'color'],
        'line-width': ['get', 'width'],
        'line-dasharray': ['case', ['get', 'isDashed'], ['literal', [1, 2]], ['literal', [1, 0]]],
      },
    },
    {
      id: 'towns',
      type: 'symbol',
      source: 'towns',
      layout: { 'text-field': ['get', 'name'], 'text-font': ['sans-serif'], 'text-size': 12 },
      paint: { 'text-color': colors.label, 'text-halo-color': colors.land, 'text-halo-width': 1.5 },
    },
    {
      id: 'userLocation',
      type: 'circle',
      source: 'userLocation',
      paint: {
        'circle-radius': 6,
        'circle-color': USER_LOCATION_COLOR,
        'circle-stroke-width': 3,
        'circle-stroke-color': '#FFFFFF',
      },
    },
  ];
}
