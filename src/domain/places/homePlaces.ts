import type { Place } from '../model/place';
import { countValues } from './placeFilter';
import { createDistanceSort } from './sortPlaces';

/** Outlying places would zoom the map out until the center shows only clusters. */
const MAX_HOME_PLACE_COUNT = 24;

function getMedian(values: number[]): number {
  return values.sort((first, second) => first - second)[values.length >> 1] ?? 0;
}

function listPlacesInTopCity(places: readonly Place[]): readonly Place[] {
  const getCityKey = ({ city, countryCode }: Place) => city && `${city} ${countryCode}`;
  const [topCity] = countValues(places.map(getCityKey));
  return topCity ? places.filter((place) => getCityKey(place) === topCity.value) : places;
}

/** Returns the places that a first view shows: the central ones of the city with the most. */
export function listHomePlaces(places: readonly Place[]): Place[] {
  const cityPlaces = listPlacesInTopCity(places);
  const center = {
    lat: getMedian(cityPlaces.map(({ lat }) => lat)),
    lon: getMedian(cityPlaces.map(({ lon }) => lon)),
  };
  return createDistanceSort(center)(cityPlaces).slice(0, MAX_HOME_PLACE_COUNT);
}
