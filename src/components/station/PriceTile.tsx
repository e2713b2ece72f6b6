import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isOldPrice } from '../../domain/prices';
import type { Price } from '../../domain/station';
import { useNow } from '../../hooks/useDevice';
import { useFormats } from '../../hooks/useLocale';
import { joined, priceAge } from '../../i18n/describe';
import { Type } from '../ui/Type';

interface Props {
  price: Price | null;
  /** Gives the time of the price instead of its age. */
  dated?: boolean;
  className: string;
}

export function PriceTile({ price, dated, className }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const old = price !== null && isOldPrice(price, now);
  return (
    <View accessible className={`min-h-11 justify-center rounded-sm px-2 py-1 ${className}`}>
      {price ? (
        <>
          <Type size="headline" tone={old ? 'muted' : 'ink'}>
            {formats.money(price.amount, price.currency)}
            <Type size="caption" tone="muted" className="font-normal">
              /{price.unit} · {t(`gas.${price.gasType}`)}
            </Type>
          </Type>
          <Type size="caption" tone="muted">
            {dated
              ? joined([old && t('price.old'), formats.dateTime(price.reportedAt)])
              : priceAge(t, price, now)}
          </Type>
        </>
      ) : (
        <Type size="note" tone="muted">
          {t('price.none')}
        </Type>
      )}
    </View>
  );
}
