import { jest } from '@jest/globals';
import { createElement, useImperativeHandle } from 'react';

/** What the app asked of the native map, and the answers that a test wants it to give. */
export const nativeMap = {
  getZoom: jest.fn(async () => 12),
  queryRenderedFeatures: jest.fn(async () => []),
  getClusterExpansionZoom: jest.fn(async () => 13),
  jumpTo: jest.fn(),
  flyTo: jest.fn(),
};

/** A host view that carries the component's props, with the named methods on its ref. */
function host(name, methods = []) {
  return function Host({ ref, ...props }) {
    useImperativeHandle(ref, () => Object.fromEntries(methods.map((method) => [method, nativeMap[method]])));
    return createElement(name, props);
  };
}

// As with the real library, nothing is drawn or reported by itself: a test fires `layout` on the view with the
// test id `map-frame`, then `didFinishLoadingStyle` on `map`.
export const Map = host('MLRNMapView', ['getZoom', 'queryRenderedFeatures']);
export const Camera = host('MLRNCamera', ['jumpTo', 'flyTo']);
export const GeoJSONSource = host('MLRNGeoJSONSource', ['getClusterExpansionZoom']);
export const Images = host('MLRNImages');
export const Layer = host('MLRNLayer');
