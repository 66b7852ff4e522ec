declare module '@geo-maps/earth-coastlines-1km' {
  export default function loadCoastlines(): {
    geometries: { type: 'MultiPolygon'; coordinates: number[][][][] }[];
  };
}
