import { router } from 'expo-router';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { activeChoices } from '../../domain/filters';
import { useFilters } from '../../hooks/useFilters';
import { IconButton } from '../ui/IconButton';
import { ListFilterIcon } from '../ui/icons';
import { Type } from '../ui/Type';

function openFilters(): void {
  Keyboard.dismiss();
  router.navigate('/quick-filters');
}

export const FilterButton = memo(function FilterButton({ className }: { className?: string }): ReactElement {
  const { t } = useTranslation();
  const count = activeChoices(useFilters()).length;
  return (
    <IconButton
      label={t('filters.button', { count })}
      icon={ListFilterIcon}
      onPress={openFilters}
      className={className}
    >
      {count > 0 && (
        <View className="absolute right-1 top-1 min-w-4 items-center rounded-full bg-accent px-1">
          <Type size="caption" tone="on-accent" maxFontSizeMultiplier={1.2} className="font-bold">
            {count}
          </Type>
        </View>
      )}
    </IconButton>
  );
});
