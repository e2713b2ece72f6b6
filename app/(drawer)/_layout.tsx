import { Drawer } from 'expo-router/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Menu } from '../../src/components/shell/Menu';
import { useColors } from '../../src/theme/useColors';

export default function DrawerLayout(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Drawer
      drawerContent={(props) => <Menu {...props} />}
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width: 288, backgroundColor: colors.page },
        sceneStyle: { backgroundColor: colors.page },
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: t('action.closeMenu'),
      }}
    />
  );
}
