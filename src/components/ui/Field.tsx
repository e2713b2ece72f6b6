import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';

import { useColors } from '../../theme/useColors';
import { Icon } from './Icon';
import { Message } from './Message';
import { Type } from './Type';

export interface InputProps extends TextInputProps {
  label: string;
  icon?: LucideIcon;
  invalid?: boolean;
  /** Buttons inside the box, after the text. */
  actions?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A text box whose label is only spoken. */
export function Input({ label, icon, invalid, actions, onFocus, ...input }: InputProps): ReactElement {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const border = invalid ? 'border-bad' : focused ? 'border-accent' : 'border-card';
  return (
    <View className={`flex-row items-center gap-2 rounded-md border bg-card pl-3 ${border}`}>
      {icon && <Icon of={icon} tone="muted" size={18} />}
      <TextInput
        {...input}
        aria-label={label}
        placeholderTextColor={colors.muted}

        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => setFocused(false)}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`min-w-0 flex-1 py-2 pr-1 text-body text-ink web:outline-none ${input.multiline ? 'min-h-[88px]' : 'min-h-11'}`}
      />
      {actions}
    </View>
  );
}

/** A text box with its label above it and its error below. */
export function Field({ error, ...input }: InputProps & { error?: string | null }): ReactElement {
  return (
    <View className="gap-1">
      <Type size="note" tone="muted" aria-hidden>
        {input.label}
      </Type>
      <Input invalid={Boolean(error)} {...input} />
      {error ? <Message>{error}</Message> : null}
    </View>
  );
}
