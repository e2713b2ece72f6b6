import { useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import type { TextInput, TextInputProps } from 'react-native';

import { rememberQuery, useSettledQuery } from '../../hooks/useQuery';
import { setPositionField, setPositionTo, useSession } from '../../hooks/useSearch';
import { readPositionFields } from '../../search/position';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { ArrowLeftRightIcon } from '../ui/icons';
import { Message } from '../ui/Message';
import { OtherModes } from './OtherModes';
import { RadiusSlider } from './RadiusSlider';
import { RecentSearches } from './RecentSearches';
import { SearchBody } from './SearchBody';

/** Digits with a minus sign, which iOS's and browsers' decimal keypads lack. Any of these takes pasted text. */
const KEYS: TextInputProps = {
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }),
  autoCorrect: false,
  autoCapitalize: 'none',
};

/** Problems that only mean that the driver has not finished. */
const UNFINISHED = ['empty', 'missingLatitude', 'missingLongitude'];

export function PositionSearch(): ReactElement {
  const { t } = useTranslation();
  const position = useSession((session) => session.position);
  const query = useSettledQuery();
  const longitude = useRef<TextInput>(null);
  const reading = readPositionFields(position.lat, position.lon);
  const problem = reading.ok ? null : reading.problem;
  const swapped = reading.ok ? reading.swapped : null;

  const fields = (
    <View className="flex-row items-end gap-2">
      <View className="flex-1">
        <Field
          {...KEYS}
          label={t('search.latitude')}
          placeholder="45.4642"
          value={position.lat}
          invalid={problem === 'latitudeRange'}
          onChangeText={(text) => setPositionField('lat', text)}
          enterKeyHint="next"
          onSubmitEditing={() => longitude.current?.focus()}
        />
      </View>
      <View className="flex-1">
        <Field
          {...KEYS}
          ref={longitude}
          label={t('search.longitude')}
          placeholder="9.19"
          value={position.lon}
          invalid={problem === 'longitudeRange'}
          onChangeText={(text) => setPositionField('lon', text)}
          enterKeyHint="search"
          onSubmitEditing={() => query && rememberQuery(query)}
        />
      </View>
    </View>
  );

  return (
    <SearchBody query={query} controls={fields}>
      {problem ? (
        <View className="gap-5">
          <Message tone={UNFINISHED.includes(problem) ? 'muted' : 'bad'}>{t(`position.${problem}`)}</Message>
          <OtherModes />
          <RecentSearches />
        </View>
      ) : (
        <View className="gap-2">
          {swapped && (
            <>
              <Message tone="caution">{t('search.swapHint')}</Message>
              <Button
                kind="secondary"
                icon={ArrowLeftRightIcon}
                label={t('search.swap')}
                onPress={() => setPositionTo(swapped)}
              />
            </>
          )}
          <RadiusSlider />
        </View>
      )}
    </SearchBody>
  );
}
