import { Children, Fragment } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Type } from './Type';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Type role="heading" size="caption" tone="muted" className="font-semibold uppercase tracking-wider">
      {children}
    </Type>
  );
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="gap-2">
      <SectionTitle>{title}</SectionTitle>
      {children}
    </View>
  );
}

/** Inset rows with a rule between each two. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="overflow-hidden rounded-md bg-card">
      {Children.toArray(children).map((row, i) => (
        <Fragment key={i}>
          {i > 0 && <View className="ml-4 h-[1px] bg-line" />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
