import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { CheckIcon } from './icons';
import { Tap } from './Tap';
import { Type } from './Type';

interface Props {
  label: string;
  spoken?: string;
  onPress(): void;
  /** A checkbox or radio chip says whether it is on. A button chip is only ever highlighted. */
  role?: 'checkbox' | 'radio' | 'button';
  on?: boolean;
  icon?: LucideIcon;
}

export function Chip({ label, spoken, onPress, role = 'checkbox', on = false, icon }: Props): ReactElement {
  const shape = icon ?? (on ? CheckIcon : null);
  return (
    <Tap
      role={role}
      aria-label={spoken ?? label}
      aria-checked={role === 'button' ? undefined : on}
      onPress={onPress}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-full px-4 py-1 ${on ? 'bg-accent' : 'bg-card'}`}
    >
      {shape && <Icon of={shape} size={16} tone={on ? 'on-accent' : 'accent'} />}
      <Type size="note" tone={on ? 'on-accent' : 'ink'} className="shrink font-medium">
        {label}
      </Type>
    </Tap>
  );
}

export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
