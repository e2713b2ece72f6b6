import { useStore } from 'zustand';

import { preferenceStore } from '../store/preferences';
import type { Preferences } from '../store/preferences';

export function usePreference<K extends keyof Preferences>(name: K): Preferences[K] {
  return useStore(preferenceStore, (preferences) => preferences[name]);
}

export function setPreferences(changes: Partial<Preferences>): void {
  preferenceStore.setState(changes);
}
