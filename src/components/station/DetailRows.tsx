import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { knownQualities, offersBiomethane } from '../../domain/filters';
import type { PricedStation } from '../../domain/station';
import { useFormats } from '../../hooks/useLocale';
import { nameIn } from '../../i18n/names';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/Section';

/** The remaining fields of the record. One that the data lacks says so. */
export function DetailRows({ station }: { station: PricedStation }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { status, statusUpdatedAt: reportedAt, biomethanePercent: share } = station;
  const statusText = t(`status.${status}`);
  const biomethane = offersBiomethane(station);
  const rows = {
    status: reportedAt
      ? t('station.reported', { status: statusText, time: formats.dateTime(reportedAt) })
      : status !== 'unknown' && statusText,
    operator: station.operator,
    quality: knownQualities(station)
      .map((quality) => t(`gas.${quality}`))
      .join(', '),
    biomethane: share
      ? formats.percent(share / 100)
      : biomethane !== null && t(biomethane ? 'station.yes' : 'station.no'),
    payment: station.paymentMethods.map((method) => nameIn(t, 'payment', method)).join(', '),
    fuelCards: station.fuelCards.join(', '),
  };
  return (
    <RowGroup>
      {(Object.keys(rows) as (keyof typeof rows)[]).map((name) => (
        <Row key={name} label={t(`station.${name}`)} value={rows[name] || t('station.unknown')} />
      ))}
    </RowGroup>
  );
}
