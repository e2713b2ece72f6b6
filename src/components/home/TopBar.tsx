import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { searchByText, useOpenMenu } from '../../hooks/useNavigationActions';
import { FilterButton } from '../filters/FilterButton';
import { Frosted } from '../ui/Frosted';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { MenuIcon, SearchIcon } from '../ui/icons';
import { Tap } from '../ui/Tap';
import { Type } from '../ui/Type';

export function TopBar(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      pointerEvents="box-none"
      className="w-full max-w-[720px] flex-row items-start gap-2 self-center px-4 pt-3"
    >
      <Frosted>
        <IconButton label={t('action.menu')} icon={MenuIcon} onPress={useOpenMenu()} />
      </Frosted>
      <Frosted className="flex-1">
        <Tap onPress={searchByText} className="flex-row items-center gap-2 px-4">
          <Icon of={SearchIcon} size={18} />
          <Type numberOfLines={1} className="shrink">
            {t('map.search')}
          </Type>
        </Tap>
      </Frosted>
      <Frosted>
        <FilterButton />
      </Frosted>
    </View>
  );
}
