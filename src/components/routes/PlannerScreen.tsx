import { router, useFocusEffect } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CalculatedRoute } from '../../domain/savedRoute';
import { clearDraft, useDraft, useStart } from '../../hooks/usePlanner';
import { useRouteCalculation } from '../../hooks/useRouteCalculation';
import { refreshPosition } from '../../hooks/useWhereabouts';
import { Screen } from '../shell/Screen';
import { ScrollBody } from '../shell/ScrollBody';
import { Button } from '../ui/Button';
import { PencilIcon, RouteIcon } from '../ui/icons';
import { Message } from '../ui/Message';
import { ItineraryForm } from './ItineraryForm';
import { RouteView } from './RouteView';
import { SaveDialog } from './SaveDialog';

export function PlannerScreen(): ReactElement {
  const { t } = useTranslation();
  const draft = useDraft();
  const start = useStart();
  const { calculate, busy, problem } = useRouteCalculation();
  const [result, setResult] = useState<{ draft: typeof draft; route: CalculatedRoute | null } | null>(null);
  const [saving, setSaving] = useState(false);
  useFocusEffect(refreshPosition);
  // A line belongs to the draft that it was calculated for. Any change brings the form back.
  const current = result?.draft === draft ? result : null;
  const route = current?.route;

  async function run(): Promise<void> {
    const { destination } = draft;
    setResult({ draft, route: await calculate(start && destination && { ...draft, start, destination }) });
  }

  function showSaved(id: string): void {
    setSaving(false);
    router.replace({ pathname: '/routes/[id]', params: { id } });
    clearDraft();
  }

  return (
    <Screen title={t('routes.plan')} leading="back">
      {route ? (
        <RouteView route={route}>
          <View className="flex-row flex-wrap gap-2">
            <Button
              kind="secondary"
              icon={PencilIcon}
              label={t('routes.edit')}
              onPress={() => setResult(null)}
              className="grow"
            />
            <Button label={t('action.save')} onPress={() => setSaving(true)} className="grow" />
          </View>
        </RouteView>
      ) : (
        <ScrollBody>
          <ItineraryForm />
          {current && problem && <Message>{problem}</Message>}
          <Button icon={RouteIcon} label={t('routes.calculate')} busy={busy} onPress={run} />
        </ScrollBody>
      )}
      {route && saving && <SaveDialog route={route} onSaved={showSaved} onClose={() => setSaving(false)} />}
    </Screen>
  );
}
