import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Type } from './Type';

interface Props extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  text?: string;
}

/** Says why there is nothing to show. Its children are what to do next. */
export function EmptyState({ icon, title, text, children }: Props): ReactElement {
  return (
    <View className="gap-3 py-4">
      <View className="items-center gap-2">
        <View className="rounded-full bg-card p-3">
          <Icon of={icon} size={26} />
        </View>
        <Type role="heading" size="heading" className="text-center">
          {title}
        </Type>
        {text ? (
          <Type tone="muted" className="max-w-full text-center">
            {text}
          </Type>
        ) : null}
      </View>
      {children}
    </View>
  );
}
