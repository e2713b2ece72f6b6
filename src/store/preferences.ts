import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { StateStorage } from 'zustand/middleware';

import { ManifestSchema } from '../domain/dataset';
import { FiltersSchema, NO_FILTERS } from '../domain/filters';
import { LatLonSchema } from '../domain/geo';
import { LANGUAGES } from '../domain/languages';
import { NAVIGATION_APPS } from '../domain/navigation';
import { RADIUS_KM } from '../domain/radius';
import { SuggestionSchema } from '../search/suggestion';

const TargetSchema = v.union([
  SuggestionSchema,
  v.object({ kind: v.literal('point'), ...LatLonSchema.entries }),
]);

/** Each field falls back alone, so that one unreadable value costs no other. */
const PreferencesSchema = v.object({
  language: v.fallback(v.picklist(['system', ...LANGUAGES]), 'system'),
  filters: v.fallback(FiltersSchema, NO_FILTERS),
  autoUpdate: v.fallback(v.picklist(['wifi', 'any']), 'wifi'),
  lastNavApp: v.fallback(v.nullable(v.picklist(NAVIGATION_APPS)), null),
  searchRadiusKm: v.fallback(
    v.pipe(v.number(), v.minValue(RADIUS_KM.min), v.maxValue(RADIUS_KM.max)),
    RADIUS_KM.initial,
  ),
  recentSearches: v.fallback(v.array(TargetSchema), () => []),
  /** Random, made at the first report, and sent with reports only. */
  installId: v.fallback(v.nullable(v.string()), null),
  lastUpdateCheck: v.fallback(v.number(), 0),
  /** The dataset whose download was interrupted. */
  pendingUpdate: v.fallback(v.nullable(ManifestSchema), null),
});
export type Preferences = v.InferOutput<typeof PreferencesSchema>;

/** With a full disk a choice still holds for this launch, and the next change stores it. */
const storage: StateStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value).catch(() => undefined),
  removeItem: (key) => AsyncStorage.removeItem(key),
};

export const preferenceStore = createStore<Preferences>()(
  persist(() => v.parse(PreferencesSchema, {}), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => storage),
    // Whatever another release stored is read field by field too. Without this, zustand would drop all of it.
    migrate: (stored) => stored,
    skipHydration: true,
    merge: (stored) => v.parse(PreferencesSchema, stored ?? {}),
  }),
);

export async function loadPreferences(): Promise<void> {
  await preferenceStore.persist.rehydrate();
}
