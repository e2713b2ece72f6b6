import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SavedRoute } from '../../domain/savedRoute';
import { addRoute, deleteRoute, useSavedRoutes } from '../../hooks/useRoutes';
import { Screen } from '../shell/Screen';
import { ScrollBody } from '../shell/ScrollBody';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { PlusIcon, RouteIcon } from '../ui/icons';
import { Message } from '../ui/Message';
import { RouteItem } from './RouteItem';

export function RoutesScreen(): ReactElement {
  const { t } = useTranslation();
  const routes = useSavedRoutes();
  // A route cannot be planned again offline, so a slip of the thumb can be undone.
  const [deleted, setDeleted] = useState<SavedRoute | null>(null);
  const [failed, setFailed] = useState(false);

  function change(work: Promise<void>, undoable: SavedRoute | null): Promise<void> {
    setFailed(false);
    return work.then(
      () => setDeleted(undoable),
      () => setFailed(true),
    );
  }

  return (
    <Screen title={t('nav.routes')} leading="menu">
      <ScrollBody>
        <View className="gap-3">
          {routes?.length === 0 && (
            <EmptyState icon={RouteIcon} title={t('routes.none')} text={t('routes.noneHint')} />
          )}
          <Button icon={PlusIcon} label={t('routes.plan')} onPress={() => router.navigate('/plan')} />
          {failed && <Message>{t('action.notStored')}</Message>}
          {deleted && (
            <View className="flex-row items-center">
              <View className="flex-1">
                <Message tone="muted">{t('routes.deleted', { name: deleted.name })}</Message>
              </View>
              <Button kind="quiet" label={t('routes.undo')} onPress={() => change(addRoute(deleted), null)} />
            </View>
          )}
          {routes?.map((route) => (
            <RouteItem key={route.id} route={route} onDelete={() => change(deleteRoute(route.id), route)} />
          ))}
        </View>
      </ScrollBody>
    </Screen>
  );
}
