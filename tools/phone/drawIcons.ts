import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';

import { COLORS } from '../../src/theme/colors';

/** A map pin with a gas flame cut out of it, 100 units high and centred on the origin. */
const PIN = 'M0 52C-9 42-38 17-38-10a38 38 0 0 1 76 0C38 17 9 42 0 52Z';
const FLAME = 'M2-36C3-24 19-18 19-2A19 19 0 0 1-19-2C-19-9-16-14-12-18C-11-14-9-12-7-11C-9-21-5-30 2-36Z';
const FLAME_CORE = 'M0-8C3-3 8 0 8 5A8 7.5 0 0 1-8 5C-8 0-3-3 0-8Z';

interface Picture {
  pixels: number;
  color: string;
  /** The pin's height, as a share of the picture's. */
  share: number;
  ground?: { color: string; corner: number };
}

const { light, dark } = COLORS;

// Android crops adaptive icons and splash pictures to a circle of about 61% of their width.
const PICTURES: Record<string, Picture> = {
  icon: { pixels: 1024, color: light['on-accent'], share: 0.68, ground: { color: light.accent, corner: 0 } },
  favicon: { pixels: 96, color: light['on-accent'], share: 0.8, ground: { color: light.accent, corner: 22 } },
  'adaptive-icon': { pixels: 1024, color: light['on-accent'], share: 0.46 },
  splash: { pixels: 1024, color: light.accent, share: 0.6 },
  'splash-dark': { pixels: 1024, color: dark.accent, share: 0.6 },
};

function svgOf({ pixels, color, share, ground }: Picture): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
    ${ground ? `<rect width="100" height="100" rx="${ground.corner}" fill="${ground.color}"/>` : ''}
    <path d="${PIN}${FLAME}${FLAME_CORE}" fill="${color}" fill-rule="evenodd"
      transform="translate(50 50) scale(${share})"/>
  </svg>`;
}

for (const [name, picture] of Object.entries(PICTURES)) {
  const png = new Resvg(svgOf(picture), { font: { loadSystemFonts: false } }).render().asPng();
  writeFileSync(`assets/${name}.png`, png);
}
