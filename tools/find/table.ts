import type { Suggestion } from '../../src/search/suggestion';
import type { Answer, FoundStation } from './answer';

function columns(rows: string[][]): string[] {
  const cells = rows.map((row) => row.map((cell) => cell.replace(/\p{Cc}/gu, ' ')));
  const widths = cells[0].map((_, at) => cells.reduce((most, row) => Math.max(most, row[at].length), 0));
  const pad = (cell: string, at: number): string =>
    at === 0 ? cell.padStart(widths[0]) : cell.padEnd(widths[at]);
  return cells.map((row) => row.map(pad).join('  ').trimEnd());
}

function stationRows(stations: FoundStation[]): string[] {
  const rows = stations.map((s) => [
    s.distanceKm.toFixed(1),
    s.name,
    s.street,
    s.postalCode,
    s.city || (s.nearTown ? `near ${s.nearTown}` : ''),
    s.countryCode,
    s.id,
  ]);
  return columns([['km', 'Name', 'Street', 'Code', 'City', 'Country', 'Id'], ...rows]);
}

function title(place: Suggestion): string {
  const { label, detail, nearTown, countryCode, corrected, postalArea, insteadOfStreet } = place;
  const notes = [
    detail,
    nearTown && `near ${nearTown}`,
    countryCode,
    corrected && 'corrected',
    postalArea && 'postal area',
    insteadOfStreet && 'no station in that street',
  ];
  return `${label} (${notes.filter(Boolean).join(', ')})`;
}

/** An answer for a person to read. */
export function formatAnswer({ suggestions, center, stations, nearby, swapped }: Answer): string {
  if (!center) return 'Nothing matches.';
  const [chosen, ...others] = suggestions;
  return [
    chosen ? title(chosen) : `Around ${center.lat}, ${center.lon}`,
    ...(swapped ? [`This is outside Europe. Did you mean ${swapped.lat}, ${swapped.lon}?`] : []),
    '',
    ...(stations.length > 0 ? stationRows(stations) : ['No stations found']),
    ...(nearby.length > 0 ? ['', 'Nearby', ...stationRows(nearby)] : []),
    ...(others.length > 0 ? ['', `Other matches: ${others.map(title).join('; ')}`] : []),
  ].join('\n');
}
