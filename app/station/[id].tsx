import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StationScreen } from '../../src/components/station/StationScreen';

export default function StationPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StationScreen key={id} id={id} />;
}
