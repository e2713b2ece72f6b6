import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { LANGUAGES } from '../../domain/languages';
import type { Language } from '../../domain/languages';
import { NAVIGATION_APP_NAMES } from '../../domain/navigation';
import { useDatasetMeta } from '../../hooks/useDataset';
import { setPreferences, usePreference } from '../../hooks/usePreferences';
import { updateIfDue } from '../../hooks/useUpdates';
import { LANGUAGE_NAMES } from '../../i18n';
import { Screen } from '../shell/Screen';
import { ScrollBody } from '../shell/ScrollBody';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { RowGroup, Section } from '../ui/Section';
import { Type } from '../ui/Type';
import { ChoiceSection } from './ChoiceSection';
import { DataSection } from './DataSection';
import { ReportsSection } from './ReportsSection';

function Credits(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.credits')}>
      <RowGroup>
        {useDatasetMeta()?.credits.map(({ id, name, licence }) => (
          <Row key={id} label={name} detail={licence} />
        ))}

        <Row
          label={t('settings.creditMap')}
          detail="© MapTiler · © OpenStreetMap contributors, ODbL · Natural Earth"
        />
      </RowGroup>
    </Section>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navApp = usePreference('lastNavApp');
  return (
    <Screen title={t('nav.settings')} leading="menu">
      <ScrollBody>
        <ChoiceSection<Language | 'system'>
          title={t('settings.language')}
          value={usePreference('language')}
          options={[
            ['system', t('settings.system')],
            ...LANGUAGES.map((code): [Language, string] => [code, LANGUAGE_NAMES[code]]),
          ]}
          onChange={(language) => setPreferences({ language })}
        />
        <DataSection />
        <ChoiceSection<'wifi' | 'any'>
          title={t('settings.autoUpdate')}
          value={usePreference('autoUpdate')}
          options={[
            ['wifi', t('settings.wifi')],
            ['any', t('settings.any')],
          ]}
          onChange={(autoUpdate) => {
            setPreferences({ autoUpdate });
            void updateIfDue();
          }}
        />
        <ReportsSection />
        {Platform.OS === 'ios' && navApp && (
          <Section title={t('settings.navApp')}>
            <RowGroup>
              <Row
                label={NAVIGATION_APP_NAMES[navApp]}
                action={
                  <Button
                    kind="quiet"
                    label={t('settings.askNavApp')}
                    onPress={() => setPreferences({ lastNavApp: null })}
                    className="mr-2 shrink"
                  />
                }
              />
            </RowGroup>
          </Section>
        )}
        <Section title={t('settings.units')}>
          <RowGroup>
            <Row label={t('settings.distance')} value="km" />
            <Row label={t('settings.currency')} value={t('settings.localCurrency')} />
          </RowGroup>
        </Section>
        <Credits />
        <Type size="note" tone="muted">
          {t('settings.privacy')}
        </Type>
      </ScrollBody>
    </Screen>
  );
}
