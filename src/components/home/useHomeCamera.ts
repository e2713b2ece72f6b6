import { useEffect, useRef, useState } from 'react';

import { boundsAround, boundsOf } from '../../domain/geo';
import type { Bounds } from '../../domain/geo';
import type { Found } from '../../hooks/useFound';
import { targetKey } from '../../hooks/useSearch';
import { locateIfAllowed } from '../../hooks/useWhereabouts';
import type { CameraRequest } from '../map/types';

const EUROPE: Bounds = [-10, 36, 30, 62];
const AROUND_DEVICE_KM = 20;

/** A radius search shows its whole circle, any other its stations. */
function frameOf({ center, own, radiusKm, stations, nearby }: Found): Bounds {
  const hits = stations.length > 0 ? stations : nearby;
  return own && hits.length > 0
    ? boundsOf(hits.map((hit) => hit.station))
    : boundsAround(center, radiusKm ?? AROUND_DEVICE_KM);
}

interface HomeCamera {
  camera: CameraRequest;
  /** Says that the driver has taken over the map, so that a late first fix must not move it. */
  keepStill(): void;
}

/**
 * Starts on Europe, goes to the device if its position is already allowed, and frames each new search.
 * A change of `visit` frames the same search again.
 */
export function useHomeCamera(found: Found | null, visit: number): HomeCamera {
  const [camera, setCamera] = useState<CameraRequest>({ bounds: EUROPE });
  const [framed, setFramed] = useState<string | null>(null);
  const still = useRef(false);

  const subject =
    found && `${visit} ${found.radiusKm} ${found.query.atDevice || targetKey(found.query.target)}`;
  if (subject !== framed) {
    setFramed(subject);
    if (found) setCamera({ bounds: frameOf(found) });
  }

  useEffect(() => {
    if (subject) still.current = true;
  }, [subject]);

  useEffect(() => {
    void locateIfAllowed().then((device) => {
      if (device && !still.current) setCamera({ bounds: boundsAround(device, AROUND_DEVICE_KM) });
    });
  }, []);

  return { camera, keepStill: () => (still.current = true) };
}
