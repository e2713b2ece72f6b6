import type { LatLon } from './geo';

export const NAVIGATION_APPS = ['apple', 'google', 'waze', 'osmand'] as const;
export type NavigationApp = (typeof NAVIGATION_APPS)[number];

export const NAVIGATION_APP_NAMES: Record<NavigationApp, string> = {
  apple: 'Apple Maps',
  google: 'Google Maps',
  waze: 'Waze',
  osmand: 'OsmAnd',
};

/** Six decimals at most, and never an exponent. */
function decimal(degrees: number): string {
  return degrees.toFixed(6).replace(/\.?0+$/, '');
}

const pair = ({ lat, lon }: LatLon): string => `${decimal(lat)},${decimal(lon)}`;

/** Android's intent. The point comes twice, since Waze fails on `geo:0,0`, and brackets in the label would end it. */
export function geoUri(place: LatLon & { name: string }): string {
  const label = encodeURIComponent(place.name).replace(/\(/g, '%28').replace(/\)/g, '%29');
  return `geo:${pair(place)}?q=${pair(place)}${label && `(${label})`}`;
}

export function directionsUrl(app: NavigationApp, point: LatLon): string {
  switch (app) {
    case 'apple':
      return `https://maps.apple.com/?daddr=${pair(point)}&dirflg=d`;
    case 'google':
      return `comgooglemaps://?daddr=${pair(point)}&directionsmode=driving`;
    case 'waze':
      return `waze://?ll=${pair(point)}&navigate=yes`;
    case 'osmand':
      return `osmandmaps://navigate?lat=${decimal(point.lat)}&lon=${decimal(point.lon)}`;
  }
}

/** Ends a number: a list's comma, a word, a second `+`, or a slash or dash between two whole numbers. */
const END_OF_NUMBER = /[;,]|(?<=\d\W*)[+a-z]|(?<=(?:\d\D*){8})[/-](?=(?:\D*\d){8})/i;

/** Dials the first of several numbers. The `(0)` of `+49 (0)511` is not dialled from abroad. */
export function dialUri(phone: string): string {
  const [first] = phone.split(END_OF_NUMBER);
  return `tel:${first.replace(/^(\s*(?:\+|00)[\d\s]+)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}
