import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { retryLaunch, useStorageState } from '../../hooks/useDevice';
import { useDatasetMeta } from '../../hooks/useDataset';
import { useColors } from '../../theme/useColors';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { TriangleAlertIcon } from '../ui/icons';
import { Type } from '../ui/Type';

/** Covers the app until it has stations.  */
export function LaunchCover(): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const storage = useStorageState();
  if (useDatasetMeta()) return null;
  return (
    <View className="absolute inset-0 justify-center gap-3 bg-page p-6">
      {storage === 'opening' ? (
        <>
          <ActivityIndicator size="large" color={colors.accent} aria-hidden />
          <Type tone="muted" className="text-center">
            {t('app.loading')}
          </Type>
        </>
      ) : (
        <EmptyState icon={TriangleAlertIcon} title={t('app.failed')}>
          <Button label={t('action.retry')} onPress={retryLaunch} />
        </EmptyState>
      )}
    </View>
  );
}
