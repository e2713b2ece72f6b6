import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { searchByText } from '../../hooks/useNavigationActions';
import { locate, useIsLocating } from '../../hooks/useWhereabouts';
import { PhoneSettingsButton, useLocationHelp } from '../search/LocationHelp';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { LocateFixedIcon } from '../ui/icons';

export function NearMeButton({ onLocated }: { onLocated(): void }): ReactElement {
  const { t } = useTranslation();
  const help = useLocationHelp();
  const locating = useIsLocating();
  const [stage, setStage] = useState<'idle' | 'asked' | 'failed'>('idle');
  const dismiss = (): void => setStage('idle');

  async function findMe(): Promise<void> {
    setStage('asked');
    const position = await locate();
    setStage(position ? 'idle' : 'failed');
    if (position) onLocated();
  }

  return (
    <>
      <Button
        icon={LocateFixedIcon}
        label={t('map.nearMe')}
        busy={locating && stage === 'asked'}
        onPress={findMe}
        className="min-h-12 !rounded-xl"
      />
      {stage === 'failed' && (
        <Dialog {...help} onClose={dismiss}>
          <Button
            label={t('location.searchManually')}
            onPress={() => {
              dismiss();
              searchByText();
            }}
          />
          <PhoneSettingsButton />
          <Button kind="quiet" label={t('action.close')} onPress={dismiss} />
        </Dialog>
      )}
    </>
  );
}
