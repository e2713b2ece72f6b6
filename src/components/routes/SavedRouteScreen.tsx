import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SavedRoute } from '../../domain/savedRoute';
import { useIsOffline } from '../../hooks/useDevice';
import { useRouteCalculation } from '../../hooks/useRouteCalculation';
import { replaceRoute, useSavedRoutes } from '../../hooks/useRoutes';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { Screen } from '../shell/Screen';
import { Button } from '../ui/Button';
import { RefreshCwIcon } from '../ui/icons';
import { Message } from '../ui/Message';
import { RouteView } from './RouteView';

function Recalculate({ route }: { route: SavedRoute }): ReactElement {
  const { t } = useTranslation();
  const { calculate, busy, problem } = useRouteCalculation();
  const [stored, setStored] = useState<boolean | null>(null);

  async function recalculate(): Promise<void> {
    setStored(null);
    const fresh = await calculate(route);
    if (!fresh) return;
    await replaceRoute({ ...route, ...fresh, updatedAt: new Date().toISOString() }).then(
      () => setStored(true),
      () => setStored(false),
    );
  }

  return (
    <>
      <Button
        kind="secondary"
        icon={RefreshCwIcon}
        label={t('routes.recalculate')}
        busy={busy}
        onPress={recalculate}
      />
      {problem && <Message>{problem}</Message>}
      {stored !== null && (
        <Message tone={stored ? 'good' : 'bad'}>
          {t(stored ? 'routes.recalculated' : 'action.notStored')}
        </Message>
      )}
    </>
  );
}

export function SavedRouteScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const offline = useIsOffline();
  const routes = useSavedRoutes();
  const route = routes?.find((saved) => saved.id === id);
  if (routes && !route) return <NotFoundScreen reason={t('routes.gone')} />;
  return (
    <Screen title={route?.name ?? t('nav.routes')} leading="back">
      {route && <RouteView route={route}>{!offline && <Recalculate route={route} />}</RouteView>}
    </Screen>
  );
}
