import metrics from '../../../generated/map/metrics.json';
import { iconLayer } from './iconLayer';
import type { Expression, IconLayer } from './iconLayer';
import { TAG_CHARACTERS, tagCharacter } from './priceTag';

/** From this zoom on a station is a pin with its price, and below it a dot. A 25 km circle fits at about 8.5. */
export const PIN_ZOOM = 8;
export const SELECTED_SIZE = 1.2;
const COUNT_DIGITS = 5;
const HEAD_Y = -metrics.pinHeadHeight;
const TAG_Y = HEAD_Y - 25;
const OLD_PRICE_OPACITY = 0.66;

const offset = (x: number, y: number): Expression => ['literal', [x, y]];

interface PinStyle {
  image: 'pin' | 'selected';
  filter: Expression;
  size?: number;
  minzoom?: number;
}

/** A pin, its badges, and its price tag with one layer for each character. */
function pinLayers(prefix: string, { image, filter, ...shared }: PinStyle): IconLayer[] {
  const having = (property: string): Expression => ['all', filter, ['has', property]];
  const badge = (name: string, property: string, x: number): IconLayer =>
    iconLayer(`${prefix}-${name}`, {
      ...shared,
      filter: having(property),
      image: `badge-${name}`,
      offset: [x, HEAD_Y + 9],
    });
  const character = (slot: number): IconLayer => {
    const { present, ...placed } = tagCharacter(slot, TAG_Y);
    return iconLayer(`${prefix}-price-${slot}`, {
      ...shared,
      ...placed,
      filter: ['all', filter, present],
      paint: { 'icon-opacity': ['case', ['has', 'old'], OLD_PRICE_OPACITY, 1] },
    });
  };
  return [
    iconLayer(`${prefix}-pin`, {
      ...shared,
      filter,
      image: ['concat', `${image}-`, ['get', 'status']],
      offset: [0, HEAD_Y],
    }),
    badge('24h', 'open24h', 21),
    badge('promotion', 'promotion', -17),
    iconLayer(`${prefix}-tag`, {
      ...shared,
      filter: having('tag'),
      image: ['get', 'tag'],
      offset: [0, TAG_Y],
    }),
    ...Array.from({ length: TAG_CHARACTERS }, (_, slot) => character(slot)),
  ];
}

/** Picks a value by the number of digits in a cluster's count. */
function byDigits(valueOf: (digits: number) => string | Expression): Expression {
  const steps = Array.from({ length: COUNT_DIGITS - 1 }, (_, at) => [10 ** (at + 1), valueOf(at + 2)]);
  return ['step', ['get', 'point_count'], valueOf(1), ...steps.flat()];
}

/** The bubble, and one layer for each decimal place of its count. */
export function clusterLayers(): IconLayer[] {
  const isCluster: Expression = ['has', 'point_count'];
  const digit = (place: number): IconLayer =>
    iconLayer(`cluster-count-${place}`, {
      filter: ['all', isCluster, ['>=', ['get', 'point_count'], 10 ** place]],
      image: [
        'concat',
        'count-',
        ['to-string', ['%', ['floor', ['/', ['get', 'point_count'], 10 ** place]], 10]],
      ],
      offset: byDigits((digits) => offset(((digits - 1) / 2 - place) * metrics.countAdvance, 0)),
    });
  return [
    iconLayer('cluster-bubble', { filter: isCluster, image: byDigits((digits) => `cluster-${digits}`) }),
    ...Array.from({ length: COUNT_DIGITS }, (_, place) => digit(place)),
  ];
}

/** Every single station but the selected one, which `selectedLayers` draws. */
export function stationLayers(selectedId: string): IconLayer[] {
  const filter: Expression = ['all', ['has', 'status'], ['!=', ['get', 'id'], selectedId]];
  return [
    iconLayer('station-dot', { filter, maxzoom: PIN_ZOOM, image: ['concat', 'dot-', ['get', 'status']] }),
    ...pinLayers('station', { image: 'pin', filter, minzoom: PIN_ZOOM }),
  ];
}

/** The selected station is a larger, ringed pin at every zoom. */
export function selectedLayers(): IconLayer[] {
  return pinLayers('station-selected', { image: 'selected', filter: ['has', 'status'], size: SELECTED_SIZE });
}
