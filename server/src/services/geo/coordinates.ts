export interface Coordinates {
  lat: number;
  lon: number;
}

/** Earth-centred coordinates in kilometres. Their Euclidean distance orders points correctly. */
export type CartesianPosition = [x: number, y: number, z: number];

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function getCartesianPosition({ lat, lon }: Coordinates): CartesianPosition {
  const axisDistanceKm = EARTH_RADIUS_KM * Math.cos(lat * RADIANS_PER_DEGREE);
  return [
    axisDistanceKm * Math.cos(lon * RADIANS_PER_DEGREE),
    axisDistanceKm * Math.sin(lon * RADIANS_PER_DEGREE),
    EARTH_RADIUS_KM * Math.sin(lat * RADIANS_PER_DEGREE),
  ];
}

/** Great-circle distance. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const [fromX, fromY, fromZ] = getCartesianPosition(from);
  const [toX, toY, toZ] = getCartesianPosition(to);
  const chordKm = Math.sqrt((toX - fromX) ** 2 + (toY - fromY) ** 2 + (toZ - fromZ) ** 2);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, chordKm / (2 * EARTH_RADIUS_KM)));
}
