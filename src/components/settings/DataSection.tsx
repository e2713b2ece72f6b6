import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormats } from '../../hooks/useLocale';
import { useDatasetMeta, useIsDatasetStale } from '../../hooks/useDataset';
import { updateNow, useUpdateState } from '../../hooks/useUpdates';
import { Button } from '../ui/Button';
import { RefreshCwIcon } from '../ui/icons';
import { Message } from '../ui/Message';
import { Row } from '../ui/Row';
import { RowGroup, Section } from '../ui/Section';

export function DataSection(): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const meta = useDatasetMeta();
  const stale = useIsDatasetStale();
  const { step, progress, outcome } = useUpdateState();
  if (!meta) return null;
  const percent = Math.round(progress * 100);
  const label = step
    ? t(`update.${step}`, { percent: formats.percent(percent / 100) })
    : t('settings.updateNow');
  return (
    <Section title={t('settings.data')}>
      <RowGroup>
        <Row testID="version" label={t('settings.version')} value={String(meta.version)} />
        <Row
          label={t('settings.date')}
          detail={stale ? t('notice.stale') : undefined}
          value={formats.date(meta.generatedAt)}
        />
        <Row
          testID="station-count"
          label={t('settings.stations')}
          value={formats.number(meta.stationCount)}
        />
      </RowGroup>
      <Button kind="secondary" icon={RefreshCwIcon} label={label} busy={step !== null} onPress={updateNow} />
      {step === 'downloading' && (
        <View
          role="progressbar"
          aria-label={label}
          aria-valuenow={percent}
          aria-valuemin={0}
          aria-valuemax={100}
          className="h-1 overflow-hidden rounded-full bg-line"
        >
          <View className="h-1 bg-accent" style={{ width: `${percent}%` }} />
        </View>
      )}
      {outcome && (
        <Message tone={outcome === 'updated' || outcome === 'current' ? 'good' : 'bad'}>
          {t(`update.${outcome}`)}
        </Message>
      )}
    </Section>
  );
}
