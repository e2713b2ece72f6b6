import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../hooks/useLocale';
import { removeReport, useReportQueue } from '../../hooks/useReports';
import { stationName } from '../../i18n/describe';
import { rejectionText } from '../report/rejection';
import { IconButton } from '../ui/IconButton';
import { XIcon } from '../ui/icons';
import { Row } from '../ui/Row';
import { RowGroup, Section } from '../ui/Section';

export function ReportsSection(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { waitingCount, rejected } = useReportQueue();
  return (
    <Section title={t('settings.reports')}>
      <RowGroup>
        <Row testID="queued" label={t('settings.queued')} value={formats.number(waitingCount)} />
        {rejected.map((entry) => {
          const { localId, createdAt } = entry.report;
          const name = `${t('report.rejected')} · ${stationName(t, { name: entry.stationName })}`;
          return (
            <Row
              key={localId}
              label={name}
              detail={`${formats.dateTime(createdAt)} · ${rejectionText(t, entry)}`}
              action={
                <IconButton
                  label={t('action.remove', { name })}
                  icon={XIcon}
                  tone="muted"
                  onPress={() => removeReport(localId)}
                />
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
