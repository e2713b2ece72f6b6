import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { CheckIcon } from './icons';
import { Tap } from './Tap';
import { Type } from './Type';

interface Props {
  label: string;
  /** A second, quieter line. */
  detail?: string;
  /** Text at the right. */
  value?: string;
  icon?: LucideIcon;
  onPress?(): void;
  /** Makes the row one choice of several, with a tick when it is the chosen one. */
  checked?: boolean;
  /** A control of its own, beside the row's tappable part. */
  action?: ReactNode;
  testID?: string;
}

const LAYOUT = 'flex-1 flex-row items-center gap-3 px-4 py-2';

export function Row({ label, detail, value, icon, onPress, checked, action, testID }: Props): ReactElement {
  const content = (
    <>
      {icon && <Icon of={icon} size={18} />}
      <View className="flex-auto">
        <Type>{label}</Type>
        {detail ? (
          <Type size="note" tone="muted">
            {detail}
          </Type>
        ) : null}
      </View>
      {value !== undefined && (
        <Type size="note" tone="muted" className="max-w-[55%] shrink-0 text-right">
          {value}
        </Type>
      )}
      {checked && <Icon of={CheckIcon} />}
    </>
  );
  return (
    <View testID={testID} className="min-h-12 flex-row">
      {onPress ? (
        <Tap
          role={checked === undefined ? 'button' : 'radio'}
          aria-checked={checked}
          onPress={onPress}
          className={LAYOUT}
        >
          {content}
        </Tap>
      ) : (
        <View accessible className={LAYOUT}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}
