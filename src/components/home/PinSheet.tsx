import { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { distanceKm } from '../../domain/geo';
import type { PricedStation } from '../../domain/station';
import { useHeadlinePrices } from '../../hooks/useFilters';
import { useFormats } from '../../hooks/useLocale';
import { openStation, useCloseOnBack } from '../../hooks/useNavigationActions';
import { useVicinity } from '../../hooks/useSearch';
import { useDevicePosition } from '../../hooks/useWhereabouts';
import { joined, shortAddress, stationName } from '../../i18n/describe';
import { useScrollPadding } from '../shell/ScrollBody';
import { Facts } from '../station/Facts';
import { NavigateButton } from '../station/NavigateButton';
import { PriceTile } from '../station/PriceTile';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { XIcon } from '../ui/icons';
import { HANDLE_HEIGHT, Sheet } from '../ui/Sheet';
import { Type } from '../ui/Type';

interface Props {
  station: PricedStation;
  onHeight(height: number): void;
  onClose(): void;
}

export function PinSheet({ station, onHeight, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const distance = useFormats().distance(distanceKm(useVicinity(), station));
  const from = useDevicePosition() ? 'fromYou' : 'fromMapCentre';
  const { priceOf } = useHeadlinePrices();
  useCloseOnBack(onClose);
  return (
    <Sheet onClose={onClose}>
      <BottomSheetView
        style={useScrollPadding()}
        onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height + HANDLE_HEIGHT)}
      >
        <View testID="pin-sheet" className="w-full max-w-[720px] gap-3 self-center">
          <View className="flex-row items-start">
            <View className="flex-1 gap-1 pt-2">
              <Type role="heading" size="heading" numberOfLines={2}>
                {stationName(t, station)}
              </Type>
              <Type size="note" tone="muted" numberOfLines={3}>
                {joined([t(`station.${from}`, { distance }), shortAddress(t, station)])}
              </Type>
            </View>
            <IconButton
              label={t('action.close')}
              icon={XIcon}
              tone="muted"
              onPress={onClose}
              className="-mr-3"
            />
          </View>
          <Facts station={station} />
          <PriceTile price={priceOf(station)} className="bg-card" />
          <View className="flex-row flex-wrap gap-2">
            <Button
              kind="secondary"
              label={t('station.details')}
              onPress={() => openStation(station.id)}
              className="grow"
            />
            <NavigateButton station={station} className="grow" />
          </View>
        </View>
      </BottomSheetView>
    </Sheet>
  );
}
