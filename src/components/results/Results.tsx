import { useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../hooks/useLocale';
import { targetKey } from '../../hooks/useSearch';
import type { Found } from '../../hooks/useSearch';
import { CardList } from './CardList';
import type { Entry } from './CardList';
import { NoResults } from './NoResults';
import { ResultsHeading } from './ResultsHeading';

interface Props {
  found: Found | null;
  /** Scrolls with the list, above its heading. */
  above?: ReactNode;
  /** Changes when what is `above` should come back into view. */
  aboveKey?: string;
  onShowOnMap?(): void;
  onOpen?(id: string): void;
}

/** The results of any search mode, on the search screen and on the map alike. */
export function Results({ found, above, aboveKey, onShowOnMap, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const entries = useMemo((): Entry[] => {
    if (!found?.nearby.length) return found?.stations ?? [];
    return [
      ...found.stations,
      t('results.others', { distance: formats.radius(found.radiusKm ?? 0) }),
      ...found.nearby,
    ];
  }, [found, formats, t]);
  // The device's own position drifts with every fix, which must not move the list.
  const subject = found && !found.query.atDevice && targetKey(found.query.target);
  return (
    <CardList
      entries={entries}
      listKey={`${aboveKey} ${subject}`}
      onOpen={onOpen}
      header={
        <>
          {above}
          {found && <ResultsHeading found={found} onShowOnMap={onShowOnMap} />}
        </>
      }
      footer={found && entries.length === 0 ? <NoResults found={found} /> : null}
    />
  );
}
