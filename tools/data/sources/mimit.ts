import { attempt, BadFile, BadValue, knownFields } from '../records';
import type { Fields, ReportProblem, SourceRecord } from '../records';
import { titleCase, townCase } from '../tidy/casing';
import { SOURCES } from './catalogue';
import type { SourceFile } from './files';
import { ITALIAN_DATES, readMimitPrices } from './mimitPrices';
import { readMimitRows } from './mimitRows';
import { checkLengths, newest, readPosition, readTimestamp } from './values';

const COLUMNS =
  'idImpianto|Gestore|Bandiera|Tipo Impianto|Nome Impianto|Indirizzo|Comune|Provincia|Latitudine|Longitudine'.split(
    '|',
  );
const STATION_TYPE = /^((auto)?stradale|altro)$/i;
const NO_BRAND = /^pompe bianche$/i;
/** A company's own number for a station, as in "PV 13741" or "19829 AGRIGENTO". */
const LEADING_SITE_NUMBER = /^((p\.?v|imp)\.? ?)?\d{4,}\b[ -]*/i;

/** Splits "VIA ROMA 2 35010". Some rows repeat themselves: "VIA ROMA 2 35010, CADONEGHE (PD) 2 35010". */
function splitAddress(address: string): Fields {
  const text = address.replace(/( -)+$/, '');
  const [, front, lastCode] = /^(.*?)(?:(?:^|[ ,])(\d{5}))?$/.exec(text) ?? [];
  const [, street = front, innerCode] = /^(.*?) (\d{5}), .*\([A-Z]{2}\)/.exec(front) ?? [];
  const postalCode = lastCode ?? innerCode;
  const [beforeCode] = postalCode ? street.split(` ${postalCode} `) : [street];
  return { street: titleCase(beforeCode, 'IT'), postalCode };
}

function readStation(cells: string[]): Fields {
  if (cells.length < COLUMNS.length)
    throw new BadValue(`the row has ${cells.length} fields, not ${COLUMNS.length}`);
  checkLengths(cells);
  // A stray "|" in a name shifts the fields after it, so they are counted from the type and from the right.
  const typeIndex = Math.max(
    3,
    cells.findIndex((cell) => STATION_TYPE.test(cell)),
  );
  const [manager, brand, siteName] = [cells[1], cells[typeIndex - 1], cells[typeIndex + 1]];
  const [address, town, , lat, lon] = cells.slice(-5);

  const city = townCase(town, 'IT');
  const operator = !brand || NO_BRAND.test(brand) ? titleCase(manager, 'IT') : brand;
  const ownName = titleCase(siteName.replace(LEADING_SITE_NUMBER, ''), 'IT');
  const isNumbered = LEADING_SITE_NUMBER.test(siteName) || !/\p{L}/u.test(ownName);
  const name = isNumbered ? `${operator} ${/\p{L}/u.test(ownName) ? ownName : city}` : ownName;
  return { name, operator, ...splitAddress(address), city, countryCode: 'IT', ...readPosition(lat, lon) };
}

function onlyFile(files: SourceFile[], kind: SourceFile['kind'], name: string): SourceFile {
  const [first, second] = files.filter((file) => file.kind === kind);
  if (!first) throw new BadFile(files[0], `needs the ministry's ${name} beside it`);
  if (second) throw new BadFile(second, `is a second copy of ${first.file}; remove one`);
  return first;
}

/** Reads the Italian ministry's register and price list, and keeps the stations with a CNG price row. */
export function readMimit(files: SourceFile[], report: ReportProblem): SourceRecord[] {
  const register = onlyFile(files, 'mimitStations', 'anagrafica_impianti_attivi.csv');
  const offers = readMimitPrices(onlyFile(files, 'mimitPrices', 'prezzo_alle_8.csv'), report);
  const { title, rows } = readMimitRows(register, COLUMNS, (line) => offers.has(/\d+/.exec(line)?.[0] ?? ''));
  // The files hold the state at 8 in the morning of the title's day.
  const day = /\d{4}-\d\d-\d\d/.exec(title)?.[0];
  const extractedAt =
    day &&
    attempt(
      () => readTimestamp(`${day} 08:00`, 'the date', ITALIAN_DATES),
      register,
      report,
      'it is left out',
    );

  const listed = new Set(rows.map(({ cells }) => cells[0]));
  for (const [id, { where }] of offers)
    if (!listed.has(id)) report(where, `station ${id} is not in ${register.file}; its prices are left out`);

  return rows.flatMap(({ where, cells }) => {
    const offer = offers.get(cells[0]);
    const station = offer && attempt(() => readStation(cells), where, report, 'the row is left out');
    if (!station) return [];
    const fields = knownFields({
      ...station,
      gasQualities: offer.gasTypes.includes('CNG_H') ? ['H'] : [],
      updatedAt: extractedAt ?? newest(offer.prices.map((price) => price.reportedAt)),
    });
    return { id: `mimit-${cells[0]}`, source: SOURCES.mimit, where, fields, prices: offer.prices };
  });
}
