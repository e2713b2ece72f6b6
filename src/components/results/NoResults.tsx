import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { clearFilters } from '../../hooks/useFilters';
import type { Found } from '../../hooks/useFound';
import { useFormats } from '../../hooks/useLocale';
import { openStation } from '../../hooks/useNavigationActions';
import { widen } from '../../hooks/useSearch';
import { joined, stationName } from '../../i18n/describe';
import { StationItem } from '../station/StationItem';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SearchXIcon } from '../ui/icons';

export function NoResults({ found: { nearest, query } }: { found: Found }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const text = joined(
    [
      query.unmatched && t('results.noMatch', { text: query.unmatched }),
      nearest &&
        t('results.nearest', {
          name: stationName(t, nearest.station),
          distance: formats.distance(nearest.distanceKm),
        }),
    ],
    ' ',
  );
  return (
    <EmptyState icon={SearchXIcon} title={t('results.none')} text={text}>
      <Button label={t('results.widen')} onPress={widen} />
      <Button kind="secondary" label={t('results.clearFilters')} onPress={clearFilters} />
      {nearest && <StationItem {...nearest} onOpen={openStation} />}
    </EmptyState>
  );
}
