import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { chooseAndShow } from '../../hooks/useNavigationActions';
import { useFinder, useVicinity } from '../../hooks/useSearch';
import { nameIn } from '../../i18n/names';
import { ChipRow } from '../ui/Chip';
import { Section } from '../ui/Section';
import { Select } from '../ui/Select';
import { Tap } from '../ui/Tap';
import { Type } from '../ui/Type';

const ALL = 'all';

/** Every motorway in the data, by country, with its number of stations. */
export function MotorwayPicker(): ReactElement {
  const { t } = useTranslation();
  const finder = useFinder();
  const near = useVicinity();
  const groups = useMemo(() => finder.motorways(near), [finder, near]);
  const [country, setCountry] = useState(ALL);
  if (groups.length === 0) return <Type tone="muted">{t('search.noMotorways')}</Type>;

  const countries = groups.map(({ countryCode }) => ({
    value: countryCode,
    label: nameIn(t, 'country', countryCode),
  }));
  return (
    <View className="gap-4">
      <Select
        label={t('search.country')}
        value={country}
        onChange={setCountry}
        options={[{ value: ALL, label: t('search.allCountries') }, ...countries]}
      />
      {groups.map(
        ({ countryCode, motorways }, i) =>
          (country === ALL || country === countryCode) && (
            <Section key={countryCode} title={countries[i].label}>
              <ChipRow>
                {motorways.map((motorway) => (
                  <Tap
                    key={motorway.key}
                    testID="motorway"
                    aria-label={`${motorway.label}, ${countries[i].label}, ${t('results.count', { count: motorway.stationCount })}`}
                    onPress={() => chooseAndShow(motorway)}
                    className="flex-row items-center gap-2 rounded-md bg-card px-3"
                  >
                    <Type size="headline">{motorway.label}</Type>
                    <Type size="note" tone="muted">
                      ({motorway.stationCount})
                    </Type>
                  </Tap>
                ))}
              </ChipRow>
            </Section>
          ),
      )}
    </View>
  );
}
