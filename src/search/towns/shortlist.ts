import { RADIANS } from '../../domain/geo';
import type { Scope } from '../modeIndex';
import { distanceScore, MATCH } from '../ranking';
import { CONTESTED, INNER, LOOSE, OTHER_NAME } from './nameKeys';
import type { Places } from './places';
import {
  FACTS_COUNTRY_SHIFT,
  KM_PER_UNIT,
  packCountry,
  REF_TOWN_SHIFT,
  SIZE_MASK,
  SIZE_PER_DECADE,
  UNITS_PER_DEGREE,
} from './townTable';

export interface TownMatch {
  row: number;
  ref: number;
  /** One of `MATCH`. */
  match: number;
  score: number;
}

const LOOSE_COST = 0.3;
const OTHER_NAME_COST = 0.7;
/** `Bienne` is rather the Swiss town than Vienna, whatever their sizes. */
const CONTESTED_COST = 3.5;
/** A large city has so many foreign names that one of them starts with almost anything. */
const OTHER_NAME_GUESS_COST = 2;

/** The best towns so far, each once, the best first. */
export class Shortlist {
  readonly matches: TownMatch[] = [];
  /** The score to beat. */
  private floor = -Infinity;

  constructor(
    private readonly places: Places,
    private readonly scope: Scope,
  ) {}

  get isFull(): boolean {
    return this.matches.length >= this.scope.limit;
  }

  /**
   * Weighs the towns of `refs[from..to)`. A town with no station needs a size of `minSize`. This loop sees
   * thousands of keys on a keystroke, so it reads only local numbers and gives up on a key as early as it can.
   */
  offer(refs: ArrayLike<number>, from: number, to: number, match: number, loose = false, minSize = 0): void {
    if (from >= to) return;
    const { facts, lat, lon, stationScores } = this.places;
    const { near } = this.scope;
    const country = this.scope.country ? packCountry(this.scope.country) : 0;
    const y = near ? near.lat * UNITS_PER_DEGREE : 0;
    const x = near ? near.lon * UNITS_PER_DEGREE : 0;
    const narrowing = near ? Math.cos(near.lat * RADIANS) : 0;
    const innerMatch = match >= MATCH.inner ? MATCH.inner : MATCH.typoInPart;
    const isWhole = match === MATCH.exact || match === MATCH.typo;
    const otherNameCost = isWhole ? OTHER_NAME_COST : OTHER_NAME_GUESS_COST;
    const townShift = REF_TOWN_SHIFT;
    const sizeMask = SIZE_MASK;

    for (let i = from; i < to; i++) {
      const ref = refs[i];
      const row = ref >> townShift;
      const size = facts[row] & sizeMask;
      if (size < minSize && stationScores[row] === 0) continue;
      if (country !== 0 && facts[row] >> FACTS_COUNTRY_SHIFT !== country) continue;
      const kind = ref & INNER ? innerMatch : match;
      let score = kind + size / SIZE_PER_DECADE + stationScores[row];
      if (ref & OTHER_NAME) score -= ref & CONTESTED ? CONTESTED_COST : otherNameCost;
      if (loose || ref & LOOSE) score -= LOOSE_COST;
      if (score <= this.floor) continue;
      if (near) score += distanceScore(KM_PER_UNIT * Math.hypot(lat[row] - y, (lon[row] - x) * narrowing));
      if (score > this.floor) this.keep({ row, ref, match: kind, score });
    }
  }

  private keep(found: TownMatch): void {
    const { matches } = this;
    let at = matches.findIndex(({ row }) => row === found.row);
    if (at < 0) at = this.isFull ? matches.length - 1 : matches.length;
    else if (matches[at].score >= found.score) return;
    for (; at > 0 && matches[at - 1].score < found.score; at--) matches[at] = matches[at - 1];
    matches[at] = found;
    if (this.isFull) this.floor = matches[matches.length - 1].score;
  }
}
