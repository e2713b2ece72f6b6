import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { activeChoices } from '../../domain/filters';
import type { HiddenCount } from '../../domain/filters';
import { setIncludeUnknown, toggleFilter, useFilters } from '../../hooks/useFilters';
import { choiceName } from '../../i18n/names';
import { Button } from '../ui/Button';
import { Chip, ChipRow } from '../ui/Chip';
import { XIcon } from '../ui/icons';
import { Type } from '../ui/Type';

/** The filters behind a list, as chips that remove them, and what they hide from it. */
export function ActiveFilters({ hidden }: { hidden: HiddenCount }): ReactElement | null {
  const { t } = useTranslation();
  const filters = useFilters();
  const chips = activeChoices(filters).map((choice) => ({
    name: choiceName(t, choice),
    remove: () => toggleFilter(choice),
  }));
  if (chips.length === 0) return null;
  if (filters.includeUnknown)
    chips.push({ name: t('filters.includeUnknown'), remove: () => setIncludeUnknown(false) });
  return (
    <View className="gap-1">
      <ChipRow>
        {chips.map(({ name, remove }, i) => (
          <Chip
            key={i}
            role="button"
            on
            icon={XIcon}
            label={name}
            spoken={t('action.remove', { name })}
            onPress={remove}
          />
        ))}
      </ChipRow>
      {hidden.total > 0 && (
        <View className="flex-row flex-wrap items-center justify-between">
          <Type size="note" tone="muted" className="max-w-full py-1">
            {t('filters.hidden', { count: hidden.total })}
          </Type>
          {hidden.unknown > 0 && (
            <Button
              kind="quiet"
              label={t('filters.showUnknown', { count: hidden.unknown })}
              onPress={() => setIncludeUnknown(true)}
              className="-mx-2"
            />
          )}
        </View>
      )}
    </View>
  );
}
