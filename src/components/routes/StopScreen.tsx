import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPosition } from '../../domain/geo';
import type { LatLon } from '../../domain/geo';
import type { Slot } from '../../domain/savedRoute';
import { useLeaveOnce } from '../../hooks/useNavigationActions';
import { setStop } from '../../hooks/usePlanner';
import { useSuggestions } from '../../hooks/useSuggestions';
import { locate, useIsLocating, useLocationProblem } from '../../hooks/useWhereabouts';
import { slotName } from '../../i18n/names';
import { placeName } from '../../i18n/places';
import { readPosition } from '../../search/position';
import type { Suggestion } from '../../search/suggestion';
import { QueryField } from '../search/QueryField';
import { SuggestionList } from '../search/SuggestionList';
import { Screen } from '../shell/Screen';
import { ScrollBody } from '../shell/ScrollBody';
import { Button } from '../ui/Button';
import { CrosshairIcon, LocateFixedIcon } from '../ui/icons';
import { Message } from '../ui/Message';
import { Select } from '../ui/Select';

const KINDS = ['city', 'postal', 'street'] as const;
const LIMIT = 12;

/** Chooses one of a route's stops: the device's position, a place from search, or pasted coordinates. */
export function StopScreen({ slot }: { slot: Slot }): ReactElement {
  const { t } = useTranslation();
  const leave = useLeaveOnce();
  const [kind, setKind] = useState<(typeof KINDS)[number]>('city');
  const [text, setText] = useState('');
  const { suggestions, waiting } = useSuggestions(kind, text, LIMIT);
  const position = kind === 'postal' ? null : readPosition(text);
  const locating = useIsLocating();
  const problem = useLocationProblem();

  function finish(label: string, { lat, lon }: LatLon): void {
    setStop(slot, { label, lat, lon });
    leave();
  }
  const choosePlace = (place: Suggestion): void => finish(placeName(t, place), place);
  async function chooseDevice(): Promise<void> {
    const device = await locate();
    if (device) finish(t('location.mine'), device);
  }

  const options = KINDS.map((value) => ({ value, label: t(`search.mode.${value}`) }));
  return (
    <Screen
      title={slotName(t, slot)}
      leading="back"
      trailing={
        <Select<(typeof KINDS)[number]>
          label={t('search.by')}
          value={kind}
          options={options}
          onChange={setKind}
        />
      }
    >
      <View className="px-4">
        <QueryField
          focusRequest={1}
          kind={kind}
          text={text}
          onChange={setText}
          onSubmit={() => suggestions[0] && choosePlace(suggestions[0])}
        />
      </View>
      <ScrollBody>
        {position?.ok && (
          <Button
            kind="secondary"
            icon={CrosshairIcon}
            label={formatPosition(position.point)}
            onPress={() => finish(formatPosition(position.point), position.point)}
          />
        )}
        <SuggestionList suggestions={suggestions} onChoose={choosePlace} />
        {text.trim() === '' ? (
          <>
            <Button
              kind="secondary"
              icon={LocateFixedIcon}
              label={t('location.use')}
              busy={locating}
              onPress={chooseDevice}
            />
            {problem && <Message>{t(`location.${problem}`)}</Message>}
          </>
        ) : (
          suggestions.length === 0 &&
          !position?.ok && (
            <Message tone="muted">{waiting ? t('search.loading') : t('results.noMatch', { text })}</Message>
          )
        )}
      </ScrollBody>
    </Screen>
  );
}
