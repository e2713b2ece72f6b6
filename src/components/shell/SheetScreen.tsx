import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useLeaveOnce } from '../../hooks/useNavigationActions';
import { IconButton } from '../ui/IconButton';
import { XIcon } from '../ui/icons';
import { Sheet } from '../ui/Sheet';
import { Type } from '../ui/Type';
import { useScrollPadding } from './ScrollBody';

const SNAP_POINTS = ['90%'];

interface Props extends PropsWithChildren {
  title: string;
  trailing?: ReactNode;
}

/** A route drawn as a sheet. The screen below stays mounted, with its query and its scroll position. */
export function SheetScreen({ title, trailing, children }: Props): ReactElement {
  const { t } = useTranslation();
  const leave = useLeaveOnce();
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <Pressable aria-hidden tabIndex={-1} onPress={leave} className="absolute inset-0 bg-scrim" />
      <Sheet snapPoints={SNAP_POINTS} onClose={leave}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={leave}
          className="w-full max-w-[720px] flex-1 self-center"
        >
          <View className="flex-row items-center pb-1 pl-4 pr-1">
            <Type role="heading" size="title" numberOfLines={3} className="flex-1">
              {title}
            </Type>
            {trailing}
            <IconButton label={t('action.close')} icon={XIcon} tone="muted" onPress={leave} />
          </View>
          <BottomSheetScrollView contentContainerStyle={useScrollPadding()}>{children}</BottomSheetScrollView>
        </View>
      </Sheet>
    </GestureHandlerRootView>
  );
}
