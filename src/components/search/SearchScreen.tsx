import { useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isTypedMode, setMapPanel, setMode, useSession } from '../../hooks/useSearch';
import { refreshPosition } from '../../hooks/useWhereabouts';
import { SEARCH_MODES } from '../../search/types';
import { Screen } from '../shell/Screen';
import { Select } from '../ui/Select';
import { PositionSearch } from './PositionSearch';
import { RadiusSearch } from './RadiusSearch';
import { TypedSearch } from './TypedSearch';

function onFocus(): void {
  // The map stays mounted behind this screen, and need not follow each keystroke.
  setMapPanel(null);
  refreshPosition();
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const mode = useSession((session) => session.mode);
  useFocusEffect(onFocus);
  const options = SEARCH_MODES.map((value) => ({ value, label: t(`search.mode.${value}`) }));
  return (
    <Screen
      title={t('nav.search')}
      leading="menu"
      trailing={<Select label={t('search.by')} value={mode} options={options} onChange={setMode} />}
    >
      {isTypedMode(mode) ? (
        <TypedSearch key={mode} kind={mode} />
      ) : mode === 'radius' ? (
        <RadiusSearch />
      ) : (
        <PositionSearch />
      )}
    </Screen>
  );
}
