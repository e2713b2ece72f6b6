import { useNavigationState, useRoute } from 'expo-router/react-navigation';
import { useState } from 'react';

/** The value, except that it stands still while another screen of the drawer shows in place of this one. */
export function useHeldWhileHidden<T>(value: T): T {
  const { key } = useRoute();
  const shown = useNavigationState((state) => state.routes[state.index].key === key);
  const [held, setHeld] = useState(value);
  if (shown && held !== value) setHeld(value);
  return shown ? value : held;
}
