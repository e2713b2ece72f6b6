import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useLocationProblem } from '../../hooks/useWhereabouts';
import { Button } from '../ui/Button';

/** Why the position is wanted, and what to do without it. */
export function useLocationHelp(): { title: string; text: string } {
  const { t } = useTranslation();
  const problem = useLocationProblem();
  return {
    title: t(`location.${problem ?? 'whereTitle'}`),
    text: `${t('location.why')} ${t('location.manual')}`,
  };
}

/** Once location is denied, a phone asks no more: only its settings can allow it. */
export function PhoneSettingsButton(): ReactElement | null {
  const { t } = useTranslation();
  if (useLocationProblem() !== 'denied' || Platform.OS === 'web') return null;
  return (
    <Button kind="secondary" label={t('location.openSettings')} onPress={() => void Linking.openSettings()} />
  );
}
