import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { clearFilters } from '../../hooks/useFilters';
import { Screen } from '../shell/Screen';
import { ScrollBody } from '../shell/ScrollBody';
import { SheetScreen } from '../shell/SheetScreen';
import { Button } from '../ui/Button';
import { FilterOptions } from './FilterOptions';

function ResetButton(): ReactElement {
  const { t } = useTranslation();
  return <Button kind="quiet" label={t('filters.reset')} onPress={clearFilters} />;
}

export function FiltersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('nav.filters')} leading="menu" trailing={<ResetButton />}>
      <ScrollBody>
        <FilterOptions />
      </ScrollBody>
    </Screen>
  );
}

/** The same options over the map or the search, from the filter button. */
export function QuickFiltersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SheetScreen title={t('nav.filters')} trailing={<ResetButton />}>
      <FilterOptions />
    </SheetScreen>
  );
}
