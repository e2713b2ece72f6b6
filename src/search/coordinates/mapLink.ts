import type { LatLon } from '../../domain/geo';

const LINK = /[a-z]:\/\/|\b(?:geo|google\.navigation):|\bwww\.|\.[a-z]{2,}\//i;
const NUMBER = '(-?\\d{1,3}(?:\\.\\d+)?)';
const PAIR = `${NUMBER}\\s*[,~_]\\s*${NUMBER}(?![\\d.]*[a-z])`;
const DECIMAL_PAIR = '(-?\\d{1,3}\\.\\d+),\\s*(-?\\d{1,3}\\.\\d+)';

/** Each finds a latitude and a longitude. A pin or a destination goes before the centre of the view. */
const PATTERNS = [
  `.*!3d${NUMBER}!4d${NUMBER}`,
  `^(?=.*[?&]mlat=${NUMBER})(?=.*[?&]mlon=${NUMBER})`,
  `[?&:](?:q|query|daddr|destination|coordinate|to|pin|marker)=(?!\\d+, ?\\d+ [a-z])(?:loc:|ll\\.)?\\s*${PAIR}`,
  `[?&]route=[^&]*;${PAIR}`,
  `/(?:place|search|dir)(?:/[^@]*)?/${DECIMAL_PAIR}`,
  `[?&](?:ll|latlng)=${PAIR}`,
  `^(?=.*[?&](?:lat|latitude|y)=${NUMBER})(?=.*[?&](?:lon|lng|longitude|x)=${NUMBER})`,
  `@${PAIR}`,
  `[?&](?:center|sll|cp|map|viewpoint)=${PAIR}`,
  `#(?:map=)?[\\d.]+/${NUMBER}/${NUMBER}`,
  `geo:\\s*${PAIR}`,
  `/${DECIMAL_PAIR}`,
].map((source) => new RegExp(source, 'i'));

/** Yandex alone puts the longitude first. */
const LONGITUDE_FIRST = /\/\/(?:\w+\.)?yandex\./i;

export function isLink(text: string): boolean {
  return LINK.test(text);
}

/** The point in a `geo:` address or a map's link. Null for a short link or a place's name, which need a server. */
export function pointInLink(link: string): LatLon | null {
  const text = link
    .replace(/%([2-7][\da-f])/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)))
    .replace(/[+\s]+/g, ' ');
  for (const pattern of PATTERNS) {
    const [, first, second] = (pattern.exec(text) ?? []).map(Number);
    // `geo:0,0?q=…` is how a link says that it has no point.
    if (first === undefined || (first === 0 && second === 0)) continue;
    return LONGITUDE_FIRST.test(text) ? { lat: second, lon: first } : { lat: first, lon: second };
  }
  return null;
}
