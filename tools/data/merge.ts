import * as v from 'valibot';

import { countryCurrency, priceCap } from '../../src/domain/currencies';
import { GAS_TYPES, StationSchema } from '../../src/domain/station';
import type { GasType, Price, Station } from '../../src/domain/station';
import type { Match } from './match';
import type { Fields, ReportProblem } from './records';
import { newest } from './sources/values';
import { tidyFields } from './tidy/fields';
import { closestTown, doubtAboutPosition, liesInInnerCity } from './surroundings';

/** Lays a stronger record's fields over the weaker ones', and drops what they make untrue. */
function overlay(weaker: Fields, stronger: Fields): Fields {
  const otherRoad = stronger.motorway !== undefined && stronger.motorway !== weaker.motorway;
  const noLongerAllDay = weaker.open24h && stronger.open24h === false;
  return {
    ...weaker,
    ...(otherRoad && { motorwayDirection: undefined, motorwayKm: undefined }),
    ...(noLongerAllDay && { openingHours: {} }),
    ...(stronger.biomethanePercent === 0 && { hasBiomethane: undefined }),
    ...stronger,
    updatedAt: newest([weaker.updatedAt, stronger.updatedAt]),
  };
}

export function mergeStation({ id, records }: Match, report: ReportProblem): Station {
  const countryCode = records.findLast(({ fields }) => fields.countryCode)?.fields.countryCode ?? '';
  const fields = records.map((record) => tidyFields(record, countryCode, report)).reduce(overlay);
  const sources = [...new Set(records.map(({ source }) => source.credit.id).reverse())];
  const station = v.parse(StationSchema, { name: '', ...fields, id, sources });

  const doubt = doubtAboutPosition(station);
  const placedBy = records.findLast(({ fields: { lat } }) => lat !== undefined);
  if (doubt && placedBy) report(placedBy.where, `${doubt}; ${id} is kept, so check its position`);
  // In the countryside, the cause is as often a large municipality or an unlisted village of the same name.
  if (doubt && liesInInnerCity(station)) station.positionInDoubt = true;

  const town = station.city ? null : closestTown(station);
  if (town) station.nearTown = town.name;
  station.name ||= station.operator || `CNG ${station.city || station.nearTown || ''}`.trim();
  return station;
}

/** The newest price of each gas type. On a tie the stronger record wins, and within it the earlier price. */
export function mergePrices({ records }: Match, station: Station, report: ReportProblem): Price[] {
  const best = new Map<GasType, Price>();
  for (const { prices, withdrawnPrices = [], where } of records) {
    for (const gasType of withdrawnPrices) best.delete(gasType);
    for (const { gasType, amount, reportedAt, currency = countryCurrency(station.countryCode) } of [
      ...prices,
    ].reverse()) {
      // The lower bound catches a price in another currency, and a thousands separator read as a decimal one.
      const cap = priceCap(currency);
      if (amount > cap || amount < cap / 100)
        report(
          where,
          `${amount} ${currency} is not between ${cap / 100} and ${cap} per kg; the price is left out`,
        );
      else if (reportedAt >= (best.get(gasType)?.reportedAt ?? ''))
        best.set(gasType, { stationId: station.id, gasType, amount, currency, unit: 'kg', reportedAt });
    }
  }
  return GAS_TYPES.flatMap((gasType) => best.get(gasType) ?? []);
}
