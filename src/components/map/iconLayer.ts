import type { SymbolLayerSpecification } from '@maplibre/maplibre-react-native';

/**
 * A style expression. The specification's own type is a recursive union that takes the compiler minutes,
 * so a test validates the layers instead.
 */
export type Expression = [operator: string, ...operands: unknown[]];
export type IconLayer = Omit<SymbolLayerSpecification, 'source'>;

interface IconOptions extends Pick<IconLayer, 'minzoom' | 'maxzoom'> {
  image: string | Expression;
  filter?: Expression;
  offset?: [number, number] | Expression;
  size?: number;
  paint?: { 'icon-opacity': Expression };
}

/**
 * A layer of images that never give way to each other. The app's layers have no text: on phones text needs
 * the style's glyphs, which MapTiler's style cannot fetch offline, and missing glyphs hide icons too.
 */
export function iconLayer(id: string, { image, offset, size = 1, ...rest }: IconOptions): IconLayer {
  const layer: object = {
    id,
    type: 'symbol',
    ...rest,
    layout: {
      'icon-image': image,
      'icon-offset': offset ?? [0, 0],
      'icon-size': size,
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  };
  return layer as IconLayer;
}
