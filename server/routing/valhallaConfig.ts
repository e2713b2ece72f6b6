import { MAX_VIAS } from '../../src/domain/routing';
import { MAX_ROUTE_KM } from '../limits';

export function buildConfig(tileDir: string): object {
  return {
    logging: { type: '' },
    mjolnir: { tile_dir: tileDir, include_pedestrian: false, include_bicycle: false },
  };
}

/** Valhalla will not start without a value for these, though a route uses none of them. */
function unused(...names: string[]): Record<string, number> {
  return Object.fromEntries(names.map((name) => [name, 1]));
}

/** Only the settings that Valhalla demands. `snapKm` is how far around a stop it looks for a road. */
export function routeConfig(tileDir: string, snapKm: number): object {
  return {
    ...buildConfig(tileDir),
    loki: {
      actions: ['route', 'locate'],
      service_defaults: {
        search_cutoff: snapKm * 1000,
        radius: 0,
        // Looks past a stretch of road that leads to fewer junctions than this, such as a closed yard.
        minimum_reachability: 30,
        node_snap_tolerance: 5,
        ...unused(
          'heading_tolerance',
          'street_side_tolerance',
          'street_side_max_distance',
          'mvt_cache_min_zoom',
        ),
        mvt_min_zoom_road_class: Array<number>(8).fill(1),
      },
    },
    thor: {},
    meili: { default: unused('breakage_distance') },
    service_limits: {
      auto: {
        max_distance: MAX_ROUTE_KM * 1000,
        max_locations: MAX_VIAS + 2,
        ...unused('max_matrix_distance', 'max_matrix_location_pairs'),
      },
      max_reachability: 30,
      ...unused('max_radius', 'max_alternates', 'max_exclude_locations', 'max_exclude_polygons_length'),
      isochrone: unused(
        'max_contours',
        'max_time_contour',
        'max_distance_contour',
        'max_locations',
        'max_distance',
      ),
      trace: unused(
        'max_shape',
        'max_distance',
        'max_gps_accuracy',
        'max_search_radius',
        'max_alternates',
        'max_alternates_shape',
      ),
      skadi: unused('max_shape', 'min_resample'),
    },
  };
}
