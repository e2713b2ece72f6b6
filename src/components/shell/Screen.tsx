import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';

import { goBack, useOpenMenu } from '../../hooks/useNavigationActions';
import { IconButton } from '../ui/IconButton';
import { ArrowLeftIcon, MenuIcon } from '../ui/icons';
import { Type } from '../ui/Type';
import { Notices } from './Notices';

interface Props extends PropsWithChildren {
  title: string;
  /** A drawer screen leads with the menu button, any other with Back. */
  leading: 'menu' | 'back';
  trailing?: ReactNode;
}

/** A screen's frame: clear of the status bar and the keyboard, with the notices and a header. */
export function Screen({ title, leading, trailing, children }: Props): ReactElement {
  const { t } = useTranslation();
  const openMenu = useOpenMenu();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <Notices />
      <View className="w-full max-w-[720px] flex-1 self-center">
        <View className="flex-row items-center gap-1 py-1 pl-1 pr-4">
          {leading === 'menu' ? (
            <IconButton label={t('action.menu')} icon={MenuIcon} onPress={openMenu} />
          ) : (
            <IconButton label={t('action.back')} icon={ArrowLeftIcon} onPress={goBack} />
          )}
          <Type role="heading" size="title" numberOfLines={2} className="flex-auto">
            {title}
          </Type>
          {trailing}
        </View>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
