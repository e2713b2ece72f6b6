import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StopScreen } from '../../src/components/routes/StopScreen';

export default function StopPage(): ReactElement {
  const { slot } = useLocalSearchParams<{ slot: string }>();
  return <StopScreen slot={slot === 'start' || slot === 'destination' ? slot : Number(slot) || 0} />;
}
