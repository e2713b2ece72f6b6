import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { Type } from './Type';
import type { Tone } from './Type';

/** A line that appears in answer to an action, and is read out when it does. */
export function Message({ tone = 'bad', children }: { tone?: Tone; children: string }): ReactElement {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return (
    <Type size="note" tone={tone} role={tone === 'bad' ? 'alert' : 'status'} aria-live="polite">
      {children}
    </Type>
  );
}
