import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormats } from '../../hooks/useLocale';
import { useColors } from '../../theme/useColors';
import { IconButton } from './IconButton';
import { MinusIcon, PlusIcon } from './icons';
import { Type } from './Type';

interface Props {
  label: string;
  /** May lie beyond `max`; the thumb then rests at the end. */
  km: number;
  range: { min: number; max: number; step?: number };
  onChange(km: number): void;
}

/** A slider between two buttons, which reach an exact value more easily than a thumb does. */
export function KmSlider({ label, km, range: { min, max, step = 1 }, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const text = useFormats().radius(km);
  const value = Math.min(km, max);
  return (
    <View className="flex-row items-center">
      <Type size="headline" className="min-w-[64px]">
        {text}
      </Type>
      <IconButton
        label={t('action.less', { name: label })}
        icon={MinusIcon}
        disabled={km <= min}
        onPress={() => onChange(Math.min(km - step, max))}
      />
      <Slider
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={text}
        style={{ flex: 1, height: 44 }}
        minimumValue={min}
        maximumValue={max}
        step={step}
        value={value}
        onValueChange={(chosen) => chosen !== value && onChange(chosen)}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.line}
        thumbTintColor={colors.accent}
      />
      <IconButton
        label={t('action.more', { name: label })}
        icon={PlusIcon}
        disabled={km >= max}
        onPress={() => onChange(km + step)}
      />
    </View>
  );
}
