import type { ReactElement } from 'react';
import { Text } from 'react-native';

export default function Home(): ReactElement {
  return <Text className="text-title text-accent">CNG Finder</Text>;
}
