import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { draftStore } from '../store/routeDraft';
import type { RouteDraft } from '../store/routeDraft';
import { useDevicePosition } from './useWhereabouts';

export { addStop, clearDraft, setStop } from '../store/routeDraft';

export function setCorridor(corridorKm: number): void {
  draftStore.setState({ corridorKm });
}

/** The draft as it is stored. It is another object after each change. */
export function useDraft(): RouteDraft {
  return useStore(draftStore);
}

/** The chosen start, else the device's position. */
export function useStart(): RouteDraft['start'] {
  const { t } = useTranslation();
  const device = useDevicePosition();
  return useDraft().start ?? (device && { ...device, label: t('location.mine') });
}
