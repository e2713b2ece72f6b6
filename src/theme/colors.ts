const light = {
  page: '#FFFFFF',
  card: '#EDF4F5',
  raised: '#F6FAFB',
  line: '#CFDDDF',
  ink: '#0B1F22',
  muted: '#4A6266',
  accent: '#0B7285',
  'on-accent': '#FFFFFF',
  good: '#13734A',
  caution: '#865A08',
  bad: '#BC2C2C',
  frost: '#FFFFFFD9',
  scrim: '#0B1F2266',
};

export type ColorRole = keyof typeof light;
export type Colors = Record<ColorRole, string>;
export type Scheme = 'light' | 'dark';

const dark: Colors = {
  page: '#0D1717',
  card: '#142222',
  raised: '#1B2C2C',
  line: '#2C4142',
  ink: '#F1FAFA',
  muted: '#9DB4B6',
  accent: '#22B8CD',
  'on-accent': '#0D1717',
  good: '#3BCB8E',
  caution: '#F2C34D',
  bad: '#FF6259',
  frost: '#142222D9',
  scrim: '#000000A6',
};

/** The interface's colours. Those of pins and of the plain map are in `mapColors.ts`. */
export const COLORS: Record<Scheme, Colors> = { light, dark };
