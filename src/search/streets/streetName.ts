import { identifies, streetWords, takesRoadNumber } from './streetWords';

/** Where a house number, a kilometre or a remark may start. */
const TAIL = /[,(;]|\s-\s|\bkm(?![a-z])|\s(?:snc|s\/?n)\b|(?:\sn[r°º.]*\s?|[\s.])\d/gi;
const LEADING_NUMBER = /^\d+\s?(?:[a-z]|bis|ter)?[\s,]+(?=\D{4})/i;
const TRAILING_MARKS = /[\s,;:/-]+$/;

/** A stored street without its house number, kilometre and remarks. `Via 25 Aprile` keeps its number. */
export function streetName(street: string, read = streetWords): string {
  const text = street.trim().replace(LEADING_NUMBER, '');
  for (const tail of text.matchAll(TAIL)) {
    const name = text.slice(0, tail.index);
    if (!read(name).some(identifies)) continue;
    // A road's number is part of the name, as in `Via Emilia SS 9`.
    if (/\d$/.test(tail[0]) && takesRoadNumber(read(name + tail[0].slice(0, -1).trimEnd()))) continue;
    return tail[0].startsWith('.') ? `${name}.` : name.replace(TRAILING_MARKS, '');
  }
  return text;
}
