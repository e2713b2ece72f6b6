import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPosition } from '../../domain/geo';
import type { Station } from '../../domain/station';
import { useNavigateTo } from '../../hooks/useNavigateTo';
import { stationName } from '../../i18n/describe';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { NavigationIcon } from '../ui/icons';

export function NavigateButton({
  station,
  className,
}: {
  station: Station;
  className?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { obstacle, start, proceed, dismiss } = useNavigateTo(station);
  return (
    <>
      <Button
        label={t('navigate.button')}
        spoken={t('navigate.to', { name: stationName(t, station) })}
        icon={NavigationIcon}
        onPress={start}
        className={className}
      />
      {obstacle === 'sample' && (
        <Dialog title={t('navigate.sampleTitle')} text={t('navigate.sampleText')} onClose={dismiss}>
          <Button label={t('action.cancel')} onPress={dismiss} />
          <Button kind="secondary" label={t('navigate.anyway')} onPress={proceed} />
        </Dialog>
      )}
      {obstacle === 'noApp' && (
        <Dialog
          title={t('navigate.noAppTitle')}
          text={t('navigate.noAppText', { position: formatPosition(station) })}
          onClose={dismiss}
        >
          <Button label={t('action.close')} onPress={dismiss} />
        </Dialog>
      )}
    </>
  );
}
