import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { MAPTILER_KEY } from './settings';

const STYLE_NAMES = { light: 'streets-v2', dark: 'streets-v2-dark' };
const TIMEOUT_MS = 20_000;

const StyleSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.literal(8),
    sources: v.record(v.string(), v.object({ type: v.string() })),
    layers: v.pipe(v.array(v.object({ id: v.string(), type: v.string() })), v.nonEmpty()),
  }),
);
const KeptSchema = v.pipe(v.string(), v.parseJson(), v.object({ url: v.string(), style: v.string() }));

type StyleScheme = keyof typeof STYLE_NAMES;

export const MAPTILER_CREDIT = {
  text: '© MapTiler © OpenStreetMap contributors',
  url: 'https://www.maptiler.com/copyright/',
};

const storageKey = (scheme: StyleScheme): string => `mapStyle.${scheme}`;

/** Null when the build has no key. */
export function mapStyleUrl(scheme: StyleScheme): string | null {
  if (!MAPTILER_KEY) return null;
  return `https://api.maptiler.com/maps/${STYLE_NAMES[scheme]}/style.json?key=${encodeURIComponent(MAPTILER_KEY)}`;
}

/** The JSON text of the style that was last fetched with this build's key, if any. */
export async function keptMapStyle(scheme: StyleScheme): Promise<string | null> {
  const stored = await AsyncStorage.getItem(storageKey(scheme)).catch(() => null);
  const kept = v.safeParse(KeptSchema, stored);
  return kept.success && kept.output.url === mapStyleUrl(scheme) ? kept.output.style : null;
}

/** Fetches the style's JSON text and keeps it. Null when the answer is anything but a style. */
export async function fetchMapStyle(scheme: StyleScheme): Promise<string | null> {
  const url = mapStyleUrl(scheme);
  if (!url) return null;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  const style = await fetch(url, { signal: controller.signal })
    .then((response) => (response.ok ? response.text() : null))
    .catch(() => null);
  clearTimeout(timer);
  if (!v.is(StyleSchema, style)) return null;
  // With a full disk the style still serves this launch.
  await AsyncStorage.setItem(storageKey(scheme), JSON.stringify({ url, style })).catch(() => undefined);
  return style;
}
