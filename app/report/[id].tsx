import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReportScreen } from '../../src/components/report/ReportScreen';

export default function ReportPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReportScreen key={id} id={id} />;
}
