import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useColors } from '../../theme/useColors';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Type } from './Type';

const SURFACES = { primary: 'bg-accent px-4', secondary: 'bg-card px-4', quiet: 'px-2' };

interface Props {
  label: string;
  /** What a screen reader says, where the label alone would not tell this button from its like. */
  spoken?: string;
  onPress(): void;
  kind?: keyof typeof SURFACES;
  icon?: LucideIcon;
  busy?: boolean;
  className?: string;
}

export function Button({
  label,
  spoken,
  onPress,
  kind = 'primary',
  icon,
  busy,
  className = '',
}: Props): ReactElement {
  const tone = kind === 'primary' ? 'on-accent' : 'accent';
  const colors = useColors();
  return (
    <Tap
      aria-label={spoken ?? label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-md py-2 ${SURFACES[kind]} ${className}`}
    >
      {busy ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && <Icon of={icon} tone={tone} size={18} />
      )}
      <Type
        tone={tone}
        size={kind === 'quiet' ? 'note' : 'body'}
        className="shrink text-center font-semibold"
      >
        {label}
      </Type>
    </Tap>
  );
}
