import BottomSheet from '@gorhom/bottom-sheet';
import type { BottomSheetProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height of the handle, which a sheet's snap points include. */
export const HANDLE_HEIGHT = 16;

/** A browser scrolls hidden overflow to a focused control, which would leave a sliding sheet out of place. */
const CLIPPED = Platform.select({ web: { overflowX: 'clip', overflowY: 'clip' } as ViewStyle });

// The library's own handle and background announce themselves as sliders.
function Handle(): ReactElement {
  return (
    <View className="h-4 items-center justify-end">
      <View className="h-1 w-11 rounded-full bg-line" />
    </View>
  );
}

function Background(): ReactElement {
  return <View pointerEvents="none" className="absolute inset-0 rounded-t-xl border-t border-line bg-page" />;
}

/** A bottom sheet that is open while it is mounted. With no snap points it is as tall as its content. */
export function Sheet(sheet: BottomSheetProps & { onClose(): void }): ReactElement {
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      enableDynamicSizing={!sheet.snapPoints}
      topInset={useSafeAreaInsets().top}
      containerStyle={CLIPPED}
      handleComponent={Handle}
      backgroundComponent={Background}
      {...sheet}
    />
  );
}
