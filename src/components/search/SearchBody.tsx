import { router } from 'expo-router';
import { useCallback } from 'react';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { openStation } from '../../hooks/useNavigationActions';
import { rememberQuery, setMapPanel, settle, useFound } from '../../hooks/useSearch';
import type { Query } from '../../hooks/useSearch';
import { FilterButton } from '../filters/FilterButton';
import { Results } from '../results/Results';

interface Props extends PropsWithChildren {
  /** The mode's input, which stays in place beside the filter button. The children scroll above the results. */
  controls: ReactNode;
  query: Query | null;
  aboveKey?: string;
}

export function SearchBody({ controls, query, aboveKey, children }: Props): ReactElement {
  const found = useFound(query);
  const showOnMap = useCallback(() => {
    Keyboard.dismiss();
    if (query) settle(query);
    setMapPanel('results');
    router.navigate('/');
  }, [query]);
  const open = useCallback(
    (id: string) => {
      if (query) rememberQuery(query);
      openStation(id);
    },
    [query],
  );
  return (
    <>
      <View className="flex-row items-end gap-2 px-4 pb-2">
        <View className="flex-1">{controls}</View>
        <FilterButton className="min-h-[46px] rounded-md bg-card" />
      </View>
      <Results
        found={found}
        above={children}
        aboveKey={aboveKey}
        onShowOnMap={query?.unmatched ? undefined : showOnMap}
        onOpen={open}
      />
    </>
  );
}
