import { memo, useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAfterPause } from '../../hooks/useAfterPause';
import type { Found } from '../../hooks/useFound';
import { useFormats } from '../../hooks/useLocale';
import { targetKey } from '../../hooks/useSearch';
import { CardList } from './CardList';
import type { Entry } from './CardList';
import { NoResults } from './NoResults';
import { ResultsHeading } from './ResultsHeading';

interface Props {
  found: Found | null;
  /** Scrolls with the list, above its heading. */
  above?: ReactNode;
  /** The driver is still typing, and suggestions fill the top of the list. */
  typing?: boolean;
  onShowOnMap?(): void;
  onOpen?(id: string): void;
}

/** While keystrokes keep changing the results, only the cards that fit below the suggestions are drawn. */
const CARDS_WHILE_TYPING = 3;
const PAUSE_MS = 600;

/** The results of any search mode, on the search screen and on the map alike. */
export const Results = memo(function Results({
  found,
  above,
  typing = false,
  onShowOnMap,
  onOpen,
}: Props): ReactElement {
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
  const paused = useAfterPause(typing && found, PAUSE_MS);
  // The device's own position drifts with every fix, which must not move the list.
  const subject = found && !found.query.atDevice && targetKey(found.query.target);
  return (
    <CardList
      entries={typing && !paused ? entries.slice(0, CARDS_WHILE_TYPING) : entries}
      listKey={`${typing} ${subject}`}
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
});
