import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOffline, useStorageState } from '../../hooks/useDevice';
import { useFormats } from '../../hooks/useLocale';
import { useReportQueue } from '../../hooks/useReports';
import { useDatasetMeta, useIsDatasetStale } from '../../hooks/useDataset';
import { Type } from '../ui/Type';

function Banner({ urgent, children }: { urgent?: boolean; children: string }): ReactElement {
  return (
    <View role="status" aria-live="polite" className={`px-4 py-1 ${urgent ? 'bg-caution' : 'bg-card'}`}>
      <Type
        size="note"
        tone={urgent ? 'on-accent' : 'muted'}
        maxFontSizeMultiplier={1.5}
        className="text-center font-medium"
      >
        {children}
      </Type>
    </View>
  );
}

/** The status bar's room, and slim banners below it. The map also gets the `reminders` that Settings explains. */
export const Notices = memo(function Notices({ reminders = false }: { reminders?: boolean }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const meta = useDatasetMeta();
  const offline = useIsOffline();
  const stale = useIsDatasetStale();
  const storage = useStorageState();
  const { rejected } = useReportQueue();
  return (
    <View className={reminders ? 'bg-frost' : ''} style={{ paddingTop: useSafeAreaInsets().top }}>
      {meta?.sample && <Banner urgent>{t('notice.sample')}</Banner>}
      {meta && storage === 'failed' && <Banner urgent>{t('notice.storage')}</Banner>}
      {meta && offline && <Banner>{t('notice.offline', { date: formats.date(meta.generatedAt) })}</Banner>}
      {reminders && stale && <Banner>{t('notice.stale')}</Banner>}
      {reminders && rejected.length > 0 && (
        <Banner>{t('notice.rejected', { count: rejected.length })}</Banner>
      )}
    </View>
  );
});
