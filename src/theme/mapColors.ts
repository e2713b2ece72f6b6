import { COLORS } from './colors';
import type { Scheme } from './colors';

/** Each status's pin, and the symbol on it. */
export const STATUS_COLORS = {
  working: { fill: '#1E9E67', symbol: '#FFFFFF' },
  limited: { fill: '#F0AE35', symbol: COLORS.light.ink },
  broken: { fill: '#E24C4C', symbol: '#FFFFFF' },
  unknown: { fill: '#5A6B76', symbol: '#FFFFFF' },
};

/** Markers have a white rim, so one set of them stands out on both the light and the dark map. */
export const MARKER_COLORS = {
  rim: '#FFFFFF',
  ink: COLORS.light.ink,
  accent: COLORS.light.accent,
  glow: COLORS.dark.accent,
  oldTag: '#E3E9EA',
  promotion: '#8A3FC7',
  device: '#1A73E8',
};

export interface MapColors {
  land: string;
  water: string;
  border: string;
  /** The route and the search circle. */
  accent: string;
  routeEdge: string;
}

export const MAP_COLORS: Record<Scheme, MapColors> = {
  light: {
    land: '#F4F5EF',
    water: '#C3E0EA',
    border: '#B2C2C2',
    accent: '#0C8599',
    routeEdge: COLORS.light.page,
  },
  dark: {
    land: '#1D2D2E',
    water: '#0A1519',
    border: '#3D5657',
    accent: COLORS.dark.accent,
    routeEdge: COLORS.dark.page,
  },
};
