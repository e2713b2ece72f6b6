import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchRoute } from '../api/backend';
import { stationsAlong } from '../domain/corridor';
import { stopsOf } from '../domain/savedRoute';
import type { CalculatedRoute, Itinerary } from '../domain/savedRoute';
import { networkStore } from '../store/network';
import { stationStore } from '../store/stations';

interface RouteCalculation {
  /** Null when it fails; `problem` then says why. */
  calculate(itinerary: Itinerary | null): Promise<CalculatedRoute | null>;
  busy: boolean;
  problem: string | null;
}

/** Gets the line from the backend, and finds the stations in its corridor on the device. */
export function useRouteCalculation(): RouteCalculation {
  const { t } = useTranslation();
  const [state, setState] = useState<Omit<RouteCalculation, 'calculate'>>({ busy: false, problem: null });

  async function attempt(itinerary: Itinerary): Promise<CalculatedRoute | string> {
    const answer =
      networkStore.getState().online === false ? null : await fetchRoute(itinerary).catch(() => null);
    if (!answer) return t('routes.problem.offline');
    if ('code' in answer) {
      const labels = stopsOf(itinerary).map((stop) => stop.label);
      return t(`routes.problem.${answer.code}`, { place: labels[answer.stop ?? -1] ?? labels.join(' / ') });
    }
    const { start, destination, vias, corridorKm } = itinerary;
    const inCorridor = stationsAlong(answer.geometry, stationStore.getState().stations, corridorKm);
    return {
      start,
      destination,
      vias,
      corridorKm,
      ...answer,
      stationIds: inCorridor.map((hit) => hit.station.id),
    };
  }

  async function calculate(itinerary: Itinerary | null): Promise<CalculatedRoute | null> {
    setState({ busy: true, problem: null });
    const outcome = itinerary ? await attempt(itinerary) : t('routes.problem.incomplete');
    const failed = typeof outcome === 'string';
    setState({ busy: false, problem: failed ? outcome : null });
    return failed ? null : outcome;
  }

  return { calculate, ...state };
}
