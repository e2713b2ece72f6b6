import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { distanceKm } from '../../domain/geo';
import { pickText } from '../../domain/languages';
import type { PricedStation } from '../../domain/station';
import { useFormats, useLanguage } from '../../hooks/useLocale';
import { useDatasetMeta, useStation } from '../../hooks/useDataset';
import { useDevicePosition } from '../../hooks/useWhereabouts';
import { joined, stationName } from '../../i18n/describe';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { SheetScreen } from '../shell/SheetScreen';
import { Section } from '../ui/Section';
import { Type } from '../ui/Type';
import { ContactRows } from './ContactRows';
import { DetailRows } from './DetailRows';
import { Facts } from './Facts';
import { PriceTile } from './PriceTile';
import { StationActions } from './StationActions';

function Source({ station }: { station: PricedStation }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const meta = useDatasetMeta();
  const credits = meta?.credits.filter((credit) => station.sources?.includes(credit.id)) ?? [];
  const date = station.updatedAt ?? meta?.generatedAt;
  return (
    <Section title={t('station.source')}>
      <Type size="note" tone="muted">
        {joined(
          [
            ...credits.map(({ name, licence }) => joined([name, licence])),
            date && t('station.updated', { date: formats.date(date) }),
          ],
          '\n',
        )}
      </Type>
    </Section>
  );
}

export function StationScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const language = useLanguage();
  const device = useDevicePosition();
  const station = useStation(id);
  if (!station) return <NotFoundScreen reason={t('station.gone')} />;

  const promotion = pickText(station.promotion, language);
  const hours =
    pickText(station.openingHours, language) ?? t(station.open24h ? 'hours.always' : 'hours.unknown');
  return (
    <SheetScreen title={stationName(t, station)}>
      <View className="gap-5">
        <View className="gap-3">
          {device && (
            <Type tone="muted">
              {t('station.fromYou', { distance: formats.distance(distanceKm(device, station)) })}
            </Type>
          )}
          <Facts station={station} />
          <View className="flex-row flex-wrap gap-2">
            {(station.prices.length > 0 ? station.prices : [null]).map((price, i) => (
              <PriceTile key={i} price={price} dated className="max-w-full grow bg-card py-2" />
            ))}
          </View>
          <StationActions station={station} />
        </View>
        {promotion && (
          <Section title={t('station.promotion')}>
            <Type>{promotion}</Type>
          </Section>
        )}
        <Section title={t('station.hours')}>
          <Type>{hours}</Type>
        </Section>
        <Section title={t('station.address')}>
          <ContactRows station={station} />
        </Section>
        <Section title={t('station.details')}>
          <DetailRows station={station} />
        </Section>
        <Source station={station} />
      </View>
    </SheetScreen>
  );
}
