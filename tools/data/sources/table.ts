import { addYears } from 'date-fns/addYears';
import * as v from 'valibot';

import { GAS_TYPES, StationIdSchema } from '../../../src/domain/station';
import { attempt, BadValue } from '../records';
import type { Fields, Location, ReportProblem, SourcePrice, SourceRecord } from '../records';
import { sourceOfTable } from './catalogue';
import type { SourceFile } from './files';
import { FIELD_COLUMNS, readCountry } from './tableColumns';
import { PROMOTION_PREFIX, readColumnNames } from './tableHeader';
import { readRows } from './tableRows';
import { checkLengths, newest, quoted, readNumber, readPosition, readTimestamp } from './values';

/** A row's cells that hold something, by column name. */
type Cells = Record<string, string | undefined>;

/** Reads one cell, or reports why it cannot be read. */
type ReadCell = <T>(column: string, read: (text: string, label: string) => T) => T | undefined;

const BLANK = /^([-–—?]|#?n\/a|null)?$/i;
const isNone = (text: string | undefined): boolean => text?.toLowerCase() === 'none';

function readDate(text: string, label: string): string {
  const timestamp = readTimestamp(text, label, { timeZone: 'UTC', dayFirst: false });
  // One mistyped year would become the dataset's date, and its price would win for good.
  if (new Date(timestamp) > addYears(new Date(), 1))
    throw new BadValue(`${label} ${quoted(text)} is in the future`);
  return timestamp;
}

function readCurrency(text: string): string {
  const code = text === '€' ? 'EUR' : text.toUpperCase();
  if (/^[A-Z]{3}$/.test(code)) return code;
  throw new BadValue(`currency ${quoted(text)} is not a three-letter code such as EUR`);
}

/** The cells that say which station a row is about. A fault in one of them costs the row. */
function readIdentity({ id, countryCode, lat, lon }: Cells): { id: string; fields: Fields } {
  if (!v.is(StationIdSchema, id)) throw new BadValue(id ? 'the id is too long' : 'the id is missing');
  if (!lat !== !lon) throw new BadValue(`${lat ? 'lon' : 'lat'} is missing`);
  return {
    id,
    fields: {
      ...(countryCode && { countryCode: readCountry(countryCode) }),
      ...(lat && lon && readPosition(lat, lon)),
    },
  };
}

/** A row's promotion replaces an earlier one in all languages, so that no stale translation stays. */
function readPromotion(cells: Cells): Fields {
  const columns = Object.keys(cells)
    .filter((column) => column.startsWith(PROMOTION_PREFIX))
    .sort();
  if (columns.length === 0) return {};
  const texts = columns
    .filter((column) => !isNone(cells[column]))
    .map((column) => [column.slice(PROMOTION_PREFIX.length), cells[column]]);
  return { promotion: texts.length > 0 ? Object.fromEntries(texts) : null };
}

function readPrices(cells: Cells, readCell: ReadCell, undated: () => string): SourcePrice[] {
  return GAS_TYPES.flatMap((gasType) => {
    const price = readCell(`price_${gasType}`, (text, label) => {
      if (isNone(text)) return undefined;
      const currency = cells.currency ?? (text.includes('€') ? '€' : undefined);
      const dateColumn = cells.priceReportedAt ? 'priceReportedAt' : 'updatedAt';
      const date = cells[dateColumn];
      return {
        gasType,
        amount: readNumber(text.replace('€', '').trim(), label),
        currency: currency && readCurrency(currency),
        reportedAt: date ? readDate(date, dateColumn) : undated(),
      };
    });
    return price ?? [];
  });
}

function readRecord(cells: Cells, where: Location, file: SourceFile, report: ReportProblem): SourceRecord {
  checkLengths(Object.values(cells));
  const { id, fields } = readIdentity(cells);
  const readCell: ReadCell = (column, read) => {
    const text = cells[column];
    return text === undefined
      ? undefined
      : attempt(() => read(text, column), where, report, `${column} is left out`);
  };

  for (const [name, { read, cleared }] of Object.entries(FIELD_COLUMNS))
    Object.assign(
      fields,
      cleared && isNone(cells[name]) ? cleared : readCell(name, (text) => read(text, fields)),
    );
  Object.assign(fields, readPromotion(cells));

  const prices = readPrices(cells, readCell, () => {
    report(where, "a price has no priceReportedAt or updatedAt; it takes the file's date");
    return file.modifiedAt;
  });
  if (fields.status) fields.statusUpdatedAt = readCell('statusUpdatedAt', readDate) ?? null;
  fields.updatedAt =
    readCell('updatedAt', readDate) ??
    newest([fields.statusUpdatedAt, ...prices.map((price) => price.reportedAt)]);

  const withdrawnPrices = GAS_TYPES.filter((gasType) => isNone(cells[`price_${gasType}`]));
  return { id, source: sourceOfTable(file.stem), where, fields, prices, withdrawnPrices };
}

/** Reads a table in the operator's format. Its rows may be whole stations or corrections to some fields. */
export function readTable(file: SourceFile, report: ReportProblem): SourceRecord[] {
  const { header, rows } = readRows(file);
  const names = readColumnNames(header, report);
  const evenlyPadded = rows.every(({ cells }) => cells.length === rows[0].cells.length);

  return rows.flatMap(({ cells, where }) => {
    if (cells.join() === header.cells.join()) return [];
    const read = (): SourceRecord => {
      if (cells.length > names.length && (!evenlyPadded || cells.slice(names.length).some(Boolean)))
        throw new BadValue(
          `the row has ${cells.length} cells and the header ${names.length} (put quotes around a value that holds the delimiter)`,
        );
      const named: Cells = {};
      cells.forEach((text, index) => {
        const name = names[index];
        if (name && !BLANK.test(text)) named[name] = text;
      });
      return readRecord(named, where, file, report);
    };
    return attempt(read, where, report, 'the row is left out') ?? [];
  });
}
