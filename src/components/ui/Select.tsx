import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { ChevronDownIcon } from './icons';
import { Tap } from './Tap';
import { Type } from './Type';
import { useColors } from '../../theme/useColors';

interface Props<T extends string> {
  label: string;
  value: T;
  options: readonly { value: T; label: string }[];
  onChange(value: T): void;
}

const PILL = 'min-h-11 shrink flex-row items-center justify-between gap-2 rounded-full bg-card px-4';
// Android hides a fully transparent view from screen readers.
const styles = StyleSheet.create({
  invisibleCover: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: Platform.OS === 'android' ? 0.02 : 0,
  },
});

/** A pill that opens the platform's picker: a menu on Android and the web, a wheel in a dialog on iOS. */
export function Select<T extends string>({ label, value, options, onChange }: Props<T>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [wheelOpen, setWheelOpen] = useState(false);
  const current = options.find((option) => option.value === value)?.label ?? '';
  const face = (
    <>
      <Type aria-hidden tone="accent" numberOfLines={1} className="shrink font-semibold">
        {current}
      </Type>
      <Icon of={ChevronDownIcon} size={18} />
    </>
  );
  const picker = (
    <Picker<T>
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      style={Platform.OS === 'ios' ? undefined : styles.invisibleCover}
      itemStyle={{ color: colors.ink }}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  if (Platform.OS !== 'ios') {
    return (
      <View className={`${PILL} web:focus-within:outline`}>
        {face}
        <View className="absolute inset-0">{picker}</View>
      </View>
    );
  }
  return (
    <>
      <Tap aria-label={`${label}: ${current}`} onPress={() => setWheelOpen(true)} className={PILL}>
        {face}
      </Tap>
      {wheelOpen && (
        <Dialog title={label} onClose={() => setWheelOpen(false)}>
          {picker}
          <Button label={t('action.done')} onPress={() => setWheelOpen(false)} />
        </Dialog>
      )}
    </>
  );
}
