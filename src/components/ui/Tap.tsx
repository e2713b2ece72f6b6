import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { PressableProps } from 'react-native';

/** The base of every control: 44 points, a role, and a pressed look. Without `aria-label`, its text names it. */
export function Tap({ className = '', role = 'button', ...pressable }: PressableProps): ReactElement {
  const look = pressable.disabled ? 'opacity-50' : 'active:opacity-60';
  return <Pressable {...pressable} role={role} className={`min-h-11 min-w-11 ${look} ${className}`} />;
}
