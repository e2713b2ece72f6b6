import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import type { ReactElement } from 'react';

import { useColors } from '../../theme/useColors';
import type { Tone } from './Type';

interface Props {
  of: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** Decoration only: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ of: Shape, tone = 'accent', size = 20 }: Props): ReactElement {
  return <Shape color={useColors()[tone]} size={size} aria-hidden style={{ flexShrink: 0 }} />;
});
