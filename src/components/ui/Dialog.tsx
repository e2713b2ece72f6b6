import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';

import { ThemeScope } from '../../theme/ThemeScope';
import { Type } from './Type';

interface Props extends PropsWithChildren {
  title: string;
  text?: string;
  onClose(): void;
}

/** A question over the screen, shown while it is mounted. `Alert` would do nothing on the web. */
export function Dialog({ title, text, onClose, children }: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim">
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow justify-center p-6">
            <View className="w-full max-w-[420px] gap-3 self-center rounded-xl border border-line bg-page p-5">
              <Type role="heading" size="heading">
                {title}
              </Type>
              {text ? <Type tone="muted">{text}</Type> : null}
              {children}
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
