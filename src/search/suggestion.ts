import * as v from 'valibot';

import { LatLonSchema } from '../domain/geo';
import { CountryCodeSchema } from '../domain/station';

/** Longer text matches nothing, and `GET /places` refuses it. */
export const MAX_QUERY_LENGTH = 200;

/** Plain data, so that it can be sent by the backend, stored as a recent search, and outlive a dataset update. */
export const SuggestionSchema = v.object({
  /** Unique within a list, and the same for the same place in every build and on the backend. */
  key: v.string(),
  kind: v.picklist(['city', 'postal', 'street', 'motorway']),
  /** The name or code that matched. */
  label: v.string(),
  /** What tells it from its namesakes: its main name, or the town of a street or code. May be empty. */
  detail: v.string(),
  /** A larger town close by, given when a namesake lies in the same country. */
  nearTown: v.optional(v.string()),
  countryCode: CountryCodeSchema,
  ...LatLonSchema.entries,
  stationCount: v.number(),
  /** The label corrects a typo. */
  corrected: v.optional(v.boolean()),
  /** The point is only the centre of the code's postal area. */
  postalArea: v.optional(v.boolean()),
  /** The town or code of a typed address whose street has no station. */
  insteadOfStreet: v.optional(v.boolean()),
});
export type Suggestion = v.InferOutput<typeof SuggestionSchema>;
export type SuggestionKind = Suggestion['kind'];

/** The answer of `GET /places`. */
export const PlacesSchema = v.array(SuggestionSchema);
