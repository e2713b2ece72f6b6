import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSettledQuery } from '../../hooks/useQuery';
import { searchAround, setMapPanel, useSession } from '../../hooks/useSearch';
import { locate, useIsLocating } from '../../hooks/useWhereabouts';
import { Button } from '../ui/Button';
import { Chip, ChipRow } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { LocateFixedIcon, MapPinIcon } from '../ui/icons';
import { PhoneSettingsButton, useLocationHelp } from './LocationHelp';
import { OtherModes } from './OtherModes';
import { RadiusSlider } from './RadiusSlider';
import { SearchBody } from './SearchBody';

function centerOnDevice(): void {
  searchAround(null);
  void locate();
}

function pickOnMap(): void {
  setMapPanel('pick');
  router.navigate('/');
}

function NoCenter(): ReactElement {
  const { t } = useTranslation();
  const locating = useIsLocating();
  return (
    <>
      <EmptyState icon={LocateFixedIcon} {...useLocationHelp()}>
        <Button
          icon={LocateFixedIcon}
          label={t(locating ? 'location.locating' : 'location.use')}
          busy={locating}
          onPress={centerOnDevice}
        />
        <Button kind="secondary" icon={MapPinIcon} label={t('search.chooseOnMap')} onPress={pickOnMap} />
        <PhoneSettingsButton />
      </EmptyState>
      <OtherModes />
    </>
  );
}

export function RadiusSearch(): ReactElement {
  const { t } = useTranslation();
  const query = useSettledQuery();
  const onMap = useSession((session) => session.center !== null);
  return (
    <SearchBody query={query} controls={<RadiusSlider />}>
      {query ? (
        <View className="pb-2">
          <ChipRow>
            <Chip
              role="radio"
              on={!onMap}
              icon={LocateFixedIcon}
              label={t('location.mine')}
              onPress={centerOnDevice}
            />
            <Chip
              role="radio"
              on={onMap}
              icon={MapPinIcon}
              label={t('search.chooseOnMap')}
              onPress={pickOnMap}
            />
          </ChipRow>
        </View>
      ) : (
        <NoCenter />
      )}
    </SearchBody>
  );
}
