declare module '@geo-maps/earth-coastlines-1km' {
  import type { GeometryCollection, MultiPolygon } from 'geojson';

  export default function loadCoastlines(): GeometryCollection<MultiPolygon>;
}
