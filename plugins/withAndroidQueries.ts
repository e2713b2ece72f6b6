import { withAndroidManifest } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

/** `Linking` opens every link, `tel:` too, with VIEW; diallers also answer to DIAL. */
const INTENTS = [
  { action: 'android.intent.action.VIEW', scheme: 'geo' },
  { action: 'android.intent.action.VIEW', scheme: 'tel' },
  { action: 'android.intent.action.DIAL', scheme: 'tel' },
];

/** Lets the app see map apps and diallers, which Android 11 and later hide unless the manifest asks. */
export const withAndroidQueries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const [queries, ...rest] = manifest.queries ?? [];
    const ours = INTENTS.map(({ action, scheme }) => ({
      action: [{ $: { 'android:name': action } }],
      data: [{ $: { 'android:scheme': scheme } }],
    }));
    // A prebuild over an existing project finds them already there.
    const others = queries?.intent?.filter(
      (intent) => !ours.some((own) => JSON.stringify(own) === JSON.stringify(intent)),
    );
    manifest.queries = [{ ...queries, intent: [...(others ?? []), ...ours] }, ...rest];
    return mod;
  });
