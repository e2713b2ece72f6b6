import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS_KM } from '../../domain/radius';
import { setRadius, useRadiusKm } from '../../hooks/useSearch';
import { KmSlider } from '../ui/KmSlider';

export function RadiusSlider(): ReactElement {
  const { t } = useTranslation();
  return (
    <KmSlider label={t('search.mode.radius')} km={useRadiusKm()} range={RADIUS_KM} onChange={setRadius} />
  );
}
