import '../global.css';

import { Slot } from 'expo-router';
import type { ReactElement } from 'react';

import { ThemeScope } from '../src/theme/ThemeScope';

export default function RootLayout(): ReactElement {
  return (
    <ThemeScope>
      <Slot />
    </ThemeScope>
  );
}
