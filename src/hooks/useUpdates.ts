import { useStore } from 'zustand';

import { updateStore } from '../store/updates';

export { updateIfDue, updateNow } from '../store/updates';

export function useUpdateState(): ReturnType<typeof updateStore.getState> {
  return useStore(updateStore);
}
