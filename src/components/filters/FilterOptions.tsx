import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isChosen } from '../../domain/filters';
import type { FilterChoice } from '../../domain/filters';
import { GAS_QUALITIES } from '../../domain/station';
import {
  setIncludeUnknown,
  toggleFilter,
  useFilters,
  useFilterValues,
  useShownStations,
} from '../../hooks/useFilters';
import { useAllStations } from '../../hooks/useDataset';
import { choiceName } from '../../i18n/names';
import { Chip, ChipRow } from '../ui/Chip';
import { Message } from '../ui/Message';
import { Section } from '../ui/Section';

export function FilterOptions(): ReactElement {
  const { t } = useTranslation();
  const filters = useFilters();
  const counts = { shown: useShownStations().length, total: useAllStations().length };
  const groups: [string, FilterChoice[]][] = [
    [t('filters.availability'), [{ name: 'openNow' }, { name: 'open24h' }, { name: 'hideBroken' }]],
    [t('station.quality'), GAS_QUALITIES.map((value) => ({ name: 'gasQualities', value }))],
    [t('filters.offer'), [{ name: 'biomethaneOnly' }, { name: 'promotionOnly' }]],
    [
      t('station.payment'),
      useFilterValues('paymentMethods').map((value) => ({ name: 'paymentMethods', value })),
    ],
    [t('station.fuelCards'), useFilterValues('fuelCards').map((value) => ({ name: 'fuelCards', value }))],
  ];
  return (
    <View className="gap-5">
      <Message tone="muted">{t('filters.matching', counts)}</Message>
      {groups
        .filter(([, choices]) => choices.length > 0)
        .map(([title, choices]) => (
          <Section key={title} title={title}>
            <ChipRow>
              {choices.map((choice, i) => (
                <Chip
                  key={i}
                  label={choiceName(t, choice)}
                  on={isChosen(filters, choice)}
                  onPress={() => toggleFilter(choice)}
                />
              ))}
            </ChipRow>
          </Section>
        ))}
      <Section title={t('filters.unknownHeading')}>
        <ChipRow>
          <Chip
            label={t('filters.includeUnknown')}
            on={filters.includeUnknown}
            onPress={() => setIncludeUnknown(!filters.includeUnknown)}
          />
        </ChipRow>
      </Section>
    </View>
  );
}
