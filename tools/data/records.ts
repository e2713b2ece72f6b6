import type { Credit } from '../../src/domain/dataset';
import type { GasType, Price, Station } from '../../src/domain/station';

export interface Location {
  /** Relative to the data folder. */
  file: string;
  line?: number;
}

/** Something in a source file that the build left out, or that the operator should check. */
export interface Problem extends Location {
  cause: string;
}
export type ReportProblem = (where: Location, cause: string) => void;

export function formatProblem({ file, line, cause }: Problem): string {
  return `${file}${line === undefined ? '' : `:${line}`}: ${cause}`;
}

/** A value that cannot be read. Its row or cell is left out and reported, and the build goes on. */
export class BadValue extends Error {}

/** A file that cannot be read as a whole. It stops the build. */
export class BadFile extends Error {
  constructor(where: Location, cause: string) {
    super(formatProblem({ ...where, cause }));
  }
}

/** Runs `read`, and turns a BadValue into a report. `outcome` says what became of the value. */
export function attempt<T>(
  read: () => T,
  where: Location,
  report: ReportProblem,
  outcome: string,
): T | undefined {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof BadValue)) throw error;
    report(where, `${error.message}; ${outcome}`);
    return undefined;
  }
}

export interface Source {
  label: string;
  credit: Credit;
}

/** A field that is absent is unknown to the source. One that holds its empty value was cleared on purpose. */
export type Fields = Partial<Omit<Station, 'id' | 'sources' | 'nearTown' | 'positionInDoubt'>>;

/** With no currency, a price is in that of its station's country. */
export type SourcePrice = Pick<Price, 'gasType' | 'amount' | 'reportedAt'> & { currency?: string };

/** What one row or waypoint says about a station. */
export interface SourceRecord {
  id: string;
  source: Source;
  where: Location;
  fields: Fields;
  prices: SourcePrice[];
  /** Gas types whose prices from lower-ranking records no longer apply. */
  withdrawnPrices?: GasType[];
}

/** Drops the fields that hold nothing, so that they do not hide another source's facts. */
export function knownFields(fields: Fields): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) =>
      Array.isArray(value) ? value.length > 0 : value !== undefined && value !== '',
    ),
  );
}
