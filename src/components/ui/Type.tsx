import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { TextProps } from 'react-native';

const SIZES = {
  title: 'text-title',
  heading: 'text-heading',
  headline: 'text-headline',
  body: 'text-body',
  note: 'text-note',
  caption: 'text-caption',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  'on-accent': 'text-on-accent',
  good: 'text-good',
  caution: 'text-caution',
  bad: 'text-bad',
};
export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  size?: keyof typeof SIZES;
  tone?: Tone;
}

/** All text, in one of the theme's sizes and tones. */
export function Type({ size = 'body', tone = 'ink', className = '', ...text }: Props): ReactElement {
  return <Text {...text} className={`${SIZES[size]} ${TONES[tone]} ${className}`} />;
}
