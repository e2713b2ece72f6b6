import { Resvg } from '@resvg/resvg-js';

export const PIXEL_RATIO = 3;

/** SVG elements around the origin, on a canvas of this many points. The origin is what the map anchors. */
export interface Drawing {
  width: number;
  height: number;
  body: string;
}

const FONT_FILE = require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
const CAP_HEIGHT = 0.727;

const SHADOW = `<filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
  <feDropShadow dx="0" dy="1" stdDeviation="1.2" flood-opacity="0.35"/></filter>`;

function parse({ width, height, body }: Drawing): Resvg {
  const viewBox = [-width / 2, -height / 2, width, height].join(' ');
  return new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width * PIXEL_RATIO}" height="${height * PIXEL_RATIO}"
      viewBox="${viewBox}">${SHADOW}${body}</svg>`,
    { font: { loadSystemFonts: false, fontFiles: [FONT_FILE], defaultFontFamily: 'Inter' } },
  );
}

export function toDataUri(drawing: Drawing): string {
  return `data:image/png;base64,${parse(drawing).render().asPng().toString('base64')}`;
}

/** Text whose capitals are centred on the origin. */
export function text(content: string, size: number, color: string): string {
  return `<text y="${(size * CAP_HEIGHT) / 2}" text-anchor="middle" font-weight="700" font-size="${size}"
    fill="${color}">${content}</text>`;
}

/** How far a character moves the pen: what it adds between two others. */
export function advanceOf(character: string, size: number): number {
  const widthOf = (content: string): number =>
    parse({ width: 100, height: 40, body: text(content, size, '#000') }).getBBox()?.width ?? 0;
  return Math.round((widthOf(`H${character}H`) - widthOf('HH')) * 10) / 10;
}

export function pill(width: number, height: number, attributes: string): string {
  return `<rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="${height / 2}"
    ${attributes}/>`;
}
