import type { FilterSpecification, SymbolLayerSpecification } from '@maplibre/maplibre-react-native';

type Layout = NonNullable<SymbolLayerSpecification['layout']>;

export type Expression = Extract<FilterSpecification, unknown[]> & Extract<Layout['icon-image'], unknown[]>;
export type IconLayer = Omit<SymbolLayerSpecification, 'source'>;

interface IconOptions extends Pick<IconLayer, 'filter' | 'minzoom' | 'maxzoom' | 'paint'> {
  image: string | Expression;
  offset?: Layout['icon-offset'];
  size?: number;
}

/**
 * A layer of images that never give way to each other. The app's layers have no text: on phones text needs
 * the style's glyphs, which MapTiler's style cannot fetch offline, and missing glyphs hide icons too.
 */
export function iconLayer(id: string, { image, offset, size = 1, ...rest }: IconOptions): IconLayer {
  return {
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
}
