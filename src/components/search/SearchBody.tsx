import { router } from 'expo-router';
import { createContext, use, useCallback, useEffect, useRef } from 'react';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { useFound } from '../../hooks/useFound';
import { openStation } from '../../hooks/useNavigationActions';
import { rememberQuery, settle } from '../../hooks/useQuery';
import type { Query } from '../../hooks/useQuery';
import { setMapPanel } from '../../hooks/useSearch';
import { FilterButton } from '../filters/FilterButton';
import { Results } from '../results/Results';

interface Props extends PropsWithChildren {
  /** The mode's input, which stays in place beside the filter button. The children scroll above the results. */
  controls: ReactNode;
  query: Query | null;
  typing?: boolean;
}

/** Carries the children past the list, so that a keystroke redraws its suggestions without the list around them. */
const AboveResults = createContext<ReactNode>(null);

function Above(): ReactNode {
  return use(AboveResults);
}
const ABOVE = <Above />;

export function SearchBody({ controls, query, typing, children }: Props): ReactElement {
  const found = useFound(query);
  const showOnMap = useCallback(() => {
    Keyboard.dismiss();
    if (query) settle(query);
    setMapPanel('results');
    router.navigate('/');
  }, [query]);
  // Read through a ref, so that a new query does not redraw the cards that it keeps.
  const latest = useRef(query);
  useEffect(() => {
    latest.current = query;
  });
  const open = useCallback((id: string) => {
    if (latest.current) rememberQuery(latest.current);
    openStation(id);
  }, []);
  return (
    <>
      <View className="flex-row items-end gap-2 px-4 pb-2">
        <View className="flex-1">{controls}</View>
        <FilterButton className="min-h-[46px] rounded-md bg-card" />
      </View>
      <AboveResults value={children}>
        <Results
          found={found}
          above={ABOVE}
          typing={typing}
          onShowOnMap={query?.unmatched ? undefined : showOnMap}
          onOpen={open}
        />
      </AboveResults>
    </>
  );
}
