import type { LatLon } from '../domain/geo';
import { readAngles } from './coordinates/angles';
import type { Angle } from './coordinates/angles';
import { isInEurope } from './coordinates/europe';
import { isLink, pointInLink } from './coordinates/mapLink';
import type { PositionProblem } from './coordinates/problem';

export type { PositionProblem };

export type PositionReading =
  /** `swapped` is set when only the point with latitude and longitude exchanged lies in Europe. */
  { ok: true; point: LatLon; swapped: LatLon | null } | { ok: false; problem: PositionProblem };

/** Links to maps are far longer than names. */
export const MAX_POSITION_LENGTH = 2000;

/** `45,9` is one number with a decimal comma, or two whole ones. */
const LONE_COMMA = /^[-−+]?\d+,\d+$/;

const refuse = (problem: PositionProblem): PositionReading => ({ ok: false, problem });

function accept(point: LatLon): PositionReading {
  if (Math.abs(point.lat) > 90) return refuse('latitudeRange');
  if (Math.abs(point.lon) > 180) return refuse('longitudeRange');
  const swapped = { lat: point.lon, lon: point.lat };
  return { ok: true, point, swapped: !isInEurope(point) && isInEurope(swapped) ? swapped : null };
}

function fromAngles(first: Angle, second: Angle): PositionReading {
  if (first.axis && first.axis === second.axis) return refuse('conflictingDirections');
  const [lat, lon] = first.axis === 'lon' || second.axis === 'lat' ? [second, first] : [first, second];
  const point = { lat: lat.degrees, lon: lon.degrees };
  if (lon.direction !== 'O' || point.lon <= 0) return accept(point);
  // Ost or ovest: it is settled only when just one of the two lies in Europe.
  const inEurope = [point, { ...point, lon: -point.lon }].filter(isInEurope);
  return inEurope.length === 1 ? accept(inEurope[0]) : refuse('conflictingDirections');
}

/** Reads a whole position from one text: a pair of decimals, degrees with minutes, or a link. */
export function readPosition(typed: string): PositionReading {
  if (typed.length > MAX_POSITION_LENGTH) return refuse('tooLong');
  const text = typed.trim();
  if (!text) return refuse('empty');
  if (isLink(text)) {
    const point = pointInLink(text);
    return point ? accept(point) : refuse('linkWithoutCoordinates');
  }
  if (LONE_COMMA.test(text)) return refuse('ambiguousComma');

  const angles = readAngles(text, false);
  if (typeof angles === 'string') return refuse(angles);
  if (angles.length === 0) return refuse('notANumber');
  if (angles.length === 1) return refuse(angles[0].axis === 'lon' ? 'missingLatitude' : 'missingLongitude');
  return angles.length === 2 ? fromAngles(angles[0], angles[1]) : refuse('tooManyNumbers');
}

/** Reads the two fields. In a field a comma is decimal, and a whole position pasted into either one wins. */
export function readPositionFields(lat: string, lon: string): PositionReading {
  if (Math.max(lat.length, lon.length) > MAX_POSITION_LENGTH) return refuse('tooLong');
  const fields = [lat, lon].map((text) => ({ text, angles: isLink(text) ? null : readAngles(text, true) }));
  const pasted = fields.find(({ angles }) => angles === null || (Array.isArray(angles) && angles.length > 1));
  if (pasted) return readPosition(pasted.text);

  const [first, second] = fields.map(({ angles }) => angles ?? []);
  if (typeof first === 'string') return refuse(first);
  if (typeof second === 'string') return refuse(second);
  if (first.length === 0) return refuse(second.length === 0 ? 'empty' : 'missingLatitude');
  return second.length === 0 ? refuse('missingLongitude') : fromAngles(first[0], second[0]);
}
