import { MAX_VIAS } from '../../src/domain/routing';
import { STATUSES } from '../../src/domain/station';
import type { Status } from '../../src/domain/station';
import { MARKER_COLORS, STATUS_COLORS } from '../../src/theme/mapColors';
import type { Drawing } from './svg';
import { pill, text } from './svg';

const { rim, ink, accent, glow, promotion, device } = MARKER_COLORS;

/** From a pin's tip to the middle of its head, in points. */
export const PIN_HEAD_HEIGHT = 22;
const PIN_OUTLINE = 'M0 22C-2.5 18.5-4.5 16-8 13.3A15.5 15.5 0 1 1 8 13.3C4.5 16 2.5 18.5 0 22Z';
const CLUSTER_RADII = [15, 18, 21, 25, 29];

/** A tick, an exclamation mark, a cross and a pump, about 16 points high. */
const SYMBOLS: Record<Status, string> = {
  working: '<path d="M-6 .5-2 4.5 6-4.5" stroke-width="3"/>',
  limited: '<path d="M0-6.5V1.5M0 6.5V6.6" stroke-width="3.2"/>',
  broken: '<path d="M-5-5 5 5M5-5-5 5" stroke-width="3"/>',
  unknown: `<path d="M-6 7V-5.5Q-6-7.5-4-7.5H1Q3-7.5 3-5.5V7ZM-4-5.3V-1.3H1V-5.3Z" fill="currentColor"
    fill-rule="evenodd" stroke="none"/><path d="M-7 7H4M3 1Q5 1 5 3 5 5 6.3 5 7.6 5 7.6 3V-2.6L5.2-5"
    stroke-width="1.5"/>`,
};

function symbol(status: Status, scale: number): string {
  return `<g transform="scale(${scale})" color="${STATUS_COLORS[status].symbol}" stroke="currentColor" fill="none"
    stroke-linecap="round" stroke-linejoin="round">${SYMBOLS[status]}</g>`;
}

function rimmed(fill: string, width: number = 2): string {
  return `fill="${fill}" stroke="${rim}" stroke-width="${width}" stroke-linejoin="round" filter="url(#shadow)"`;
}

function disc(radius: number, fill: string, content: string = ''): Drawing {
  const size = 2 * radius + 10;
  return { width: size, height: size, body: `<circle r="${radius}" ${rimmed(fill)}/>${content}` };
}

function withHalo({ body }: Drawing, radius: number, color: string): Drawing {
  const size = 2 * radius + 2;
  return { width: size, height: size, body: `<circle r="${radius}" fill="${color}" opacity="0.28"/>${body}` };
}

/** The origin is the middle of the head. */
function pin(status: Status): Drawing {
  const shape = `<path d="${PIN_OUTLINE}" ${rimmed(STATUS_COLORS[status].fill)}/>`;
  return { width: 40, height: 54, body: shape + symbol(status, 1) };
}

function stationDrawings(status: Status): [string, Drawing][] {
  const ring = `<path d="${PIN_OUTLINE}" fill="none" stroke="${glow}" stroke-width="8" stroke-linejoin="round"/>`;
  return [
    [`dot-${status}`, disc(9.5, STATUS_COLORS[status].fill, symbol(status, 0.64))],
    [`pin-${status}`, pin(status)],
    [`selected-${status}`, { width: 44, height: 54, body: ring + pin(status).body }],
  ];
}

function badge(label: string, width: number, fill: string): Drawing {
  return { width: width + 8, height: 24, body: pill(width, 15, rimmed(fill, 1.5)) + text(label, 9.5, rim) };
}

const FLAG = `<path d="M-4 6.5V-6H5.5L3-2.5 5.5 1H-4" fill="${rim}" stroke="${rim}" stroke-width="1.6"
  stroke-linecap="round" stroke-linejoin="round"/>`;
const CROSSHAIR = `<path d="M-5 0H5M0-5V5" stroke="${rim}" stroke-width="2" stroke-linecap="round"/>`;

/** Pins, dots, badges, cluster bubbles (by the digits of their count), route stops and the two position marks. */
export function markerDrawings(): Record<string, Drawing> {
  return Object.fromEntries([
    ...STATUSES.flatMap(stationDrawings),
    ...CLUSTER_RADII.map((radius, index) => [
      `cluster-${index + 1}`,
      withHalo(disc(radius, accent), radius + 5, glow),
    ]),
    ['badge-24h', badge('24h', 25, ink)],
    ['badge-promotion', badge('%', 17, promotion)],
    ['stop-start', disc(11, ink, `<circle r="4" fill="${rim}"/>`)],
    ...Array.from({ length: MAX_VIAS }, (_, index) => [
      `stop-${index + 1}`,
      disc(11, ink, text(String(index + 1), 13, rim)),
    ]),
    ['stop-end', disc(13, ink, FLAG)],
    ['centre', disc(9, accent, CROSSHAIR)],
    ['device', withHalo(disc(8, device), 19, device)],
  ]);
}
