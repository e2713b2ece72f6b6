import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { Icon } from './Icon';
import { Tap } from './Tap';
import type { Tone } from './Type';

interface Props extends PropsWithChildren {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  tone?: Tone;
  disabled?: boolean;
  className?: string;
}

export function IconButton({ label, icon, tone, className = '', children, ...tap }: Props): ReactElement {
  return (
    <Tap {...tap} aria-label={label} className={`items-center justify-center ${className}`}>
      <Icon of={icon} tone={tone} size={22} />
      {children}
    </Tap>
  );
}
