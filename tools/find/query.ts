import * as v from 'valibot';

import { LatLonSchema } from '../../src/domain/geo';
import { CountryCodeSchema } from '../../src/domain/station';
import { SEARCH_MODES } from '../../src/search/types';

const QuerySchema = v.object({
  mode: v.picklist(SEARCH_MODES),
  text: v.nullish(v.string(), ''),
  from: v.nullish(LatLonSchema),
  radiusKm: v.nullish(v.pipe(v.number(), v.finite(), v.gtValue(0))),
  country: v.nullish(v.pipe(v.string(), v.toUpperCase(), CountryCodeSchema)),
});
export type Query = v.InferOutput<typeof QuerySchema>;

/** The query, or what is wrong with it. */
export function readQuery(input: unknown): Query | string {
  const result = v.safeParse(QuerySchema, input, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  return `${v.getDotPath(issue) ?? 'The query'} is not valid. ${issue.message.slice(0, 200)}`;
}
