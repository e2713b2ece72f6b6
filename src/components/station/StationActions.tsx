import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Station } from '../../domain/station';
import { addStop } from '../../hooks/usePlanner';
import { stationName } from '../../i18n/describe';
import { Button } from '../ui/Button';
import { FlagIcon, MapPinPlusIcon } from '../ui/icons';
import { Message } from '../ui/Message';
import { NavigateButton } from './NavigateButton';

export function StationActions({ station }: { station: Station }): ReactElement {
  const { t } = useTranslation();
  const [routeFull, setRouteFull] = useState(false);
  const { id, lat, lon } = station;

  function addToRoute(): void {
    // Returns to the planner if it lies below this sheet, and otherwise takes the sheet's place.
    if (addStop({ label: stationName(t, station), lat, lon })) router.dismissTo('/plan');
    else setRouteFull(true);
  }

  return (
    <View className="gap-2">
      <NavigateButton station={station} className="min-h-12" />
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="secondary"
          icon={FlagIcon}
          label={t('report.open')}
          onPress={() => router.navigate({ pathname: '/report/[id]', params: { id } })}
          className="grow"
        />
        <Button
          kind="secondary"
          icon={MapPinPlusIcon}
          label={t('routes.add')}
          onPress={addToRoute}
          className="grow"
        />
      </View>
      {routeFull && <Message>{t('routes.full')}</Message>}
    </View>
  );
}
