import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '../ui/Row';
import { RowGroup, Section } from '../ui/Section';

interface Props<T> {
  title: string;
  value: T;
  options: [value: T, label: string][];
  onChange(value: T): void;
}

/** One choice of several, as rows with a tick. */
export function ChoiceSection<T>({ title, value, options, onChange }: Props<T>): ReactElement {
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          {options.map(([option, label]) => (
            <Row key={label} label={label} checked={option === value} onPress={() => onChange(option)} />
          ))}
        </RowGroup>
      </View>
    </Section>
  );
}
