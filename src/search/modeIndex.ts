import type { LatLon } from '../domain/geo';
import type { PricedStation } from '../domain/station';
import type { Suggestion } from './suggestion';

export interface Scope {
  near: LatLon | null;
  country: string | undefined;
  limit: number;
  finished?: boolean;
}

/** What each mode that takes text offers to the finder. */
export interface ModeIndex {
  suggest(text: string, scope: Scope): Suggestion[];
  /** The stations that belong to a suggestion, which may come from the backend or an older dataset. */
  stationsOf(suggestion: Suggestion): readonly PricedStation[];
}
