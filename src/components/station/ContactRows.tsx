import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { dialUri } from '../../domain/navigation';
import type { Station } from '../../domain/station';
import { useFormats } from '../../hooks/useLocale';
import { fullAddress, motorwayLine } from '../../i18n/describe';
import { IconButton } from '../ui/IconButton';
import { CheckIcon, CopyIcon, MapPinIcon, PhoneIcon } from '../ui/icons';
import { Message } from '../ui/Message';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/Section';

export function ContactRows({ station }: { station: Station }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const [outcome, setOutcome] = useState<'copied' | 'cannotCall' | null>(null);
  const { phone } = station;
  const address = fullAddress(t, station);
  const copy = async (): Promise<void> =>
    setOutcome((await Clipboard.setStringAsync(address)) ? 'copied' : null);
  return (
    <View className="gap-2">
      <RowGroup>
        <Row
          icon={MapPinIcon}
          label={address}
          detail={motorwayLine(t, formats, station)}
          action={
            <IconButton
              label={t('station.copyAddress')}
              icon={outcome === 'copied' ? CheckIcon : CopyIcon}
              onPress={copy}
            />
          }
        />
        {phone ? (
          <Row
            icon={PhoneIcon}
            label={t('station.call', { number: phone })}
            onPress={() => Linking.openURL(dialUri(phone)).catch(() => setOutcome('cannotCall'))}
          />
        ) : null}
      </RowGroup>
      {outcome && <Message tone={outcome === 'copied' ? 'good' : 'bad'}>{t(`station.${outcome}`)}</Message>}
    </View>
  );
}
