import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { TextInput, TextInputProps } from 'react-native';

import type { SuggestionKind } from '../../search/suggestion';
import { Input } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { CaseSensitiveIcon, HashIcon, SearchIcon, XIcon } from '../ui/icons';

interface Props {
  kind: SuggestionKind;
  text: string;
  onChange(text: string): void;
  onSubmit(): void;
  /** The field takes the focus whenever this changes to a number above 0. */
  focusRequest: number;
}

/** Most postal codes are digits, but Dutch, British and Irish ones need letters, so the keypad can be switched. */
const DIGIT_KEYS: TextInputProps =
  Platform.OS === 'ios' ? { keyboardType: 'number-pad' } : { inputMode: 'numeric' };

export function QueryField({ kind, text, onChange, onSubmit, focusRequest }: Props): ReactElement {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const [letters, setLetters] = useState(false);
  const digits = kind === 'postal' && !letters;

  useEffect(() => {
    // A screen that is still coming into view cannot take the focus.
    const timer = setTimeout(() => focusRequest > 0 && input.current?.focus(), 100);
    return () => clearTimeout(timer);
  }, [focusRequest]);

  function thenFocus(action: () => void): () => void {
    return () => {
      action();
      input.current?.focus();
    };
  }

  return (
    <Input
      ref={input}
      label={t(`search.mode.${kind}`)}
      placeholder={t(`search.example.${kind}`)}
      icon={SearchIcon}
      value={text}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}

      autoCorrect={false}
      autoComplete="off"
      autoCapitalize={kind === 'city' || kind === 'street' ? 'words' : 'characters'}
      enterKeyHint="search"
      {...(digits && DIGIT_KEYS)}
      actions={
        <>
          {text !== '' && (
            <IconButton
              label={t('action.clearText')}
              icon={XIcon}
              tone="muted"
              onPress={thenFocus(() => onChange(''))}
            />
          )}
          {kind === 'postal' && (
            <IconButton
              label={t(digits ? 'search.letters' : 'search.digits')}
              icon={digits ? CaseSensitiveIcon : HashIcon}
              onPress={thenFocus(() => setLetters(!letters))}
            />
          )}
        </>
      }
    />
  );
}
