import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { formatPosition } from '../../domain/geo';
import { setPreferences, usePreference } from '../../hooks/usePreferences';
import { choose, setMode, targetKey, useSession } from '../../hooks/useSearch';
import { placeDetail } from '../../i18n/places';
import { SEARCH_MODES } from '../../search/types';
import type { SearchTarget } from '../../search/types';
import { Button } from '../ui/Button';
import { Chip, ChipRow } from '../ui/Chip';
import { Row } from '../ui/Row';
import { RowGroup, Section } from '../ui/Section';
import { MODE_ICONS } from './modes';

export function chooseAndShow(target: SearchTarget): void {
  Keyboard.dismiss();
  choose(target);
}

export function OtherModes(): ReactElement {
  const { t } = useTranslation();
  const current = useSession((session) => session.mode);
  return (
    <Section title={t('search.otherWays')}>
      <ChipRow>
        {SEARCH_MODES.filter((mode) => mode !== current).map((mode) => (
          <Chip
            key={mode}
            role="button"
            icon={MODE_ICONS[mode]}
            label={t(`search.mode.${mode}`)}
            onPress={() => setMode(mode)}
          />
        ))}
      </ChipRow>
    </Section>
  );
}

export function RecentSearches(): ReactElement | null {
  const { t } = useTranslation();
  const recent = usePreference('recentSearches');
  if (recent.length === 0) return null;
  return (
    <Section title={t('search.recent')}>
      <RowGroup>
        {recent.map((target) => (
          <Row
            key={targetKey(target)}
            testID="recent"
            {...(target.kind === 'point'
              ? { icon: MODE_ICONS.position, label: formatPosition(target) }
              : { icon: MODE_ICONS[target.kind], label: target.label, detail: placeDetail(t, target) })}
            onPress={() => chooseAndShow(target)}
          />
        ))}
      </RowGroup>
      <Button
        kind="quiet"
        label={t('search.clearRecent')}
        onPress={() => setPreferences({ recentSearches: [] })}
      />
    </Section>
  );
}
