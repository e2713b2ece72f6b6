import type { DrawerContentComponentProps } from 'expo-router/drawer';
import { useDrawerStatus } from 'expo-router/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../ui/Icon';
import { FuelIcon, ListFilterIcon, MapIcon, RouteIcon, SearchIcon, SettingsIcon } from '../ui/icons';
import { Tap } from '../ui/Tap';
import { Type } from '../ui/Type';

const ENTRIES = [
  { route: 'index', name: 'map', icon: MapIcon },
  { route: 'search', name: 'search', icon: SearchIcon },
  { route: 'routes', name: 'routes', icon: RouteIcon },
  { route: 'filters', name: 'filters', icon: ListFilterIcon },
  { route: 'settings', name: 'settings', icon: SettingsIcon },
] as const;

/** The side drawer's content. */
export function Menu({ state, navigation }: DrawerContentComponentProps): ReactElement {
  const { t } = useTranslation();
  const open = useDrawerStatus() === 'open';
  return (
    <ScrollView
      role="navigation"
      aria-hidden={!open}
      contentContainerStyle={{ paddingTop: useSafeAreaInsets().top }}
    >
      <View className="gap-1 p-3">
        <View className="flex-row items-center gap-3 p-3 pb-5">
          <View className="rounded-md bg-accent p-2">
            <Icon of={FuelIcon} tone="on-accent" size={24} />
          </View>
          <Type size="title" className="shrink">
            {t('app.name')}
          </Type>
        </View>
        {ENTRIES.map(({ route, name, icon }) => {
          const current = state.routes[state.index].name === route;
          return (
            <Tap
              key={route}
              role="link"
              tabIndex={open ? 0 : -1}
              onPress={() => (current ? navigation.closeDrawer() : navigation.navigate(route))}
              className={`flex-row items-center gap-4 rounded-md px-4 py-3 ${current ? 'bg-card' : ''}`}
            >
              <Icon of={icon} tone={current ? 'accent' : 'muted'} size={22} />
              <Type size="headline" tone={current ? 'accent' : 'ink'} className="shrink">
                {t(`nav.${name}`)}
              </Type>
            </Tap>
          );
        })}
      </View>
    </ScrollView>
  );
}
