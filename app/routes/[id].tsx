import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SavedRouteScreen } from '../../src/components/routes/SavedRouteScreen';

export default function SavedRoutePage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SavedRouteScreen key={id} id={id} />;
}
