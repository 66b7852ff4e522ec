// The sections that Valhalla's `valhalla_build_config` prints; an actor fails on a missing key.
import defaults from './valhallaDefaults.json' with { type: 'json' };

/** A point farther than this from every road is outside the region. Valhalla's default is 35 km. */
export const MAX_ROAD_DISTANCE_KM = 10;

/** Each thread of Node's worker pool has its own tile cache of this size. */
const TILE_CACHE_BYTES = 256 * 1024 * 1024;

/** Returns the configuration that both builds and reads the road graph in `graphDirectory`. */
export function createValhallaConfig(graphDirectory: string) {
  return {
    ...defaults,
    logging: { type: '' },
    mjolnir: {
      tile_dir: graphDirectory,
      max_cache_size: TILE_CACHE_BYTES,
      use_lru_mem_cache: true,
      include_bicycle: false,
      include_pedestrian: false,
      include_driveways: false,
    },
    loki: {
      ...defaults.loki,
      service_defaults: {
        ...defaults.loki.service_defaults,
        search_cutoff: MAX_ROAD_DISTANCE_KM * 1000,
      },
    },
  };
}
