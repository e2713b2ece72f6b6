import { LANGUAGES } from '../../src/domain/languages';
import type { Language, LocalizedText } from '../../src/domain/languages';
import type { OpeningInterval, Station } from '../../src/domain/station';

export type StationHours = Pick<Station, 'openingHours' | 'hoursStructured' | 'open24h'>;

/** Day 0 is Sunday. */
const WORDS: Record<Language, { days: string[]; closed: string; always: string }> = {
  de: { days: 'So Mo Di Mi Do Fr Sa'.split(' '), closed: 'geschlossen', always: 'Rund um die Uhr geöffnet' },
  en: { days: 'Sun Mon Tue Wed Thu Fri Sat'.split(' '), closed: 'closed', always: 'Open 24 hours' },
  es: { days: 'Dom Lun Mar Mié Jue Vie Sáb'.split(' '), closed: 'cerrado', always: 'Abierto las 24 horas' },
  fr: { days: 'Dim Lun Mar Mer Jeu Ven Sam'.split(' '), closed: 'fermé', always: 'Ouvert 24 h/24' },
  it: { days: 'Dom Lun Mar Mer Gio Ven Sab'.split(' '), closed: 'chiuso', always: 'Aperto 24 ore su 24' },
};

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];
const WHOLE_DAY = '00:00–24:00';

/** Consecutive days with the same times. No times means closed. */
interface DayRange {
  first: number;
  last: number;
  times: string;
}

function dayRanges(intervals: readonly OpeningInterval[]): DayRange[] {
  const ranges: DayRange[] = [];
  for (const day of MONDAY_FIRST) {
    const times = intervals
      .filter((interval) => interval.day === day)
      .map(({ open, close }) => `${open}–${close}`)
      .join(', ');
    const previous = ranges.at(-1);
    if (previous?.times === times) previous.last = day;
    else ranges.push({ first: day, last: day, times });
  }
  return ranges;
}

function inEachLanguage(text: (words: (typeof WORDS)[Language]) => string): LocalizedText {
  return Object.fromEntries(LANGUAGES.map((language) => [language, text(WORDS[language])]));
}

/** A station's hours fields for a week's intervals. No intervals means that the hours are unknown. */
export function describeHours(intervals: OpeningInterval[]): StationHours {
  if (intervals.length === 0) return { openingHours: {}, hoursStructured: [], open24h: false };
  const ranges = dayRanges(intervals);
  const open24h = ranges.every(({ times }) => times === WHOLE_DAY);
  const openingHours = inEachLanguage(({ days, closed, always }) => {
    if (open24h) return always;
    return ranges
      .map(
        ({ first, last, times }) =>
          `${days[first]}${first === last ? '' : `–${days[last]}`} ${times || closed}`,
      )
      .join('\n');
  });
  return { openingHours, hoursStructured: open24h ? [] : intervals, open24h };
}
