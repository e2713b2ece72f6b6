import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { setMode, useSession } from '../../hooks/useSearch';
import { SEARCH_MODES } from '../../search/types';
import { Chip, ChipRow } from '../ui/Chip';
import { Section } from '../ui/Section';
import { MODE_ICONS } from './modes';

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
