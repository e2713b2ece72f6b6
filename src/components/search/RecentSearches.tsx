import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPosition } from '../../domain/geo';
import { chooseAndShow } from '../../hooks/useNavigationActions';
import { setPreferences, usePreference } from '../../hooks/usePreferences';
import { targetKey } from '../../hooks/useSearch';
import { placeDetail } from '../../i18n/places';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { RowGroup, Section } from '../ui/Section';
import { MODE_ICONS } from './modes';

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
