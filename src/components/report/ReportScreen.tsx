import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { stationCurrency } from '../../domain/prices';
import type { PricedStation } from '../../domain/station';
import { useStation } from '../../hooks/useDataset';
import { goBack } from '../../hooks/useNavigationActions';
import { useReportForm } from '../../hooks/useReportForm';
import { stationName } from '../../i18n/describe';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { Screen } from '../shell/Screen';
import { ScrollBody } from '../shell/ScrollBody';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { CircleCheckIcon, CircleXIcon } from '../ui/icons';
import { Type } from '../ui/Type';
import { rejectionText } from './rejection';
import { ReportFields } from './ReportFields';

function ReportBody({ station }: { station: PricedStation }): ReactElement {
  const { t } = useTranslation();
  const { form, change, problem, busy, submit, submitted } = useReportForm(station);
  if (submitted?.state === 'rejected') {
    return (
      <EmptyState icon={CircleXIcon} title={t('report.rejected')} text={rejectionText(t, submitted)}>
        <Button label={t('report.edit')} onPress={() => change({})} />
      </EmptyState>
    );
  }
  if (submitted) {
    return (
      <EmptyState
        icon={CircleCheckIcon}
        title={t('report.thanks')}
        text={t(submitted.state === 'sent' ? 'report.sent' : 'report.queued')}
      >
        <Button label={t('action.done')} onPress={goBack} />
      </EmptyState>
    );
  }
  return (
    <>
      <Type size="headline">{stationName(t, station)}</Type>
      <ReportFields form={form} currency={stationCurrency(station)} problem={problem} onChange={change} />
      <Button label={t('report.send')} busy={busy} onPress={submit} />
    </>
  );
}

export function ReportScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const station = useStation(id);
  if (!station) return <NotFoundScreen reason={t('station.gone')} />;
  return (
    <Screen title={t('report.title')} leading="back">
      <ScrollBody>
        <ReportBody station={station} />
      </ScrollBody>
    </Screen>
  );
}
