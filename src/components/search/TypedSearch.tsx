import { useDeferredValue, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { chooseAndShow } from '../../hooks/useNavigationActions';
import { placeQuery, unmatchedQuery, useSettledQuery } from '../../hooks/useQuery';
import { useSameContent } from '../../hooks/useSameContent';
import { setText, useSession, useVicinity } from '../../hooks/useSearch';
import { useSuggestions } from '../../hooks/useSuggestions';
import type { SuggestionKind } from '../../search/suggestion';
import { Button } from '../ui/Button';
import { Message } from '../ui/Message';
import { MotorwayPicker } from './MotorwayPicker';
import { OtherModes } from './OtherModes';
import { QueryField } from './QueryField';
import { RecentSearches } from './RecentSearches';
import { SearchBody } from './SearchBody';
import { SuggestionList } from './SuggestionList';

const FEW = 5;
const MANY = 40;

/** City, postal code, street and motorway. The first suggestion's stations show below the suggestions at once. */
export function TypedSearch({ kind }: { kind: SuggestionKind }): ReactElement {
  const { t } = useTranslation();
  const text = useSession((session) => session.texts[kind]);
  const typingRequests = useSession((session) => session.typingRequests);
  const settled = useSettledQuery();
  const vicinity = useVicinity();
  const [expandedFor, setExpandedFor] = useState<string | null>(null);
  const limit = expandedFor === text ? MANY : FEW;
  const { suggestions, more, waiting } = useSuggestions(kind, settled ? '' : text, limit);
  const first = useSameContent(suggestions[0] ?? null);
  const typed = text.trim();

  const unmatched = first || waiting ? '' : typed;
  const query = useMemo(
    () => settled ?? (first ? placeQuery(first) : unmatched ? unmatchedQuery(unmatched, vicinity) : null),
    [settled, first, unmatched, vicinity],
  );
  // The keystroke and its suggestions paint first; the cards follow.
  const shownQuery = useDeferredValue(query);

  return (
    <SearchBody
      query={typed ? shownQuery : null}
      typing={!settled}
      controls={
        <QueryField
          focusRequest={typingRequests}
          kind={kind}
          text={text}
          onChange={(changed) => setText(kind, changed)}
          onSubmit={() => first && chooseAndShow(first)}
        />
      }
    >
      {typed && waiting && !settled ? (
        <Message tone="muted">{t('search.loading')}</Message>
      ) : typed ? (
        suggestions.length > 0 && (
          <View className="pb-2">
            <SuggestionList suggestions={suggestions} onChoose={chooseAndShow} />
            {more && limit === FEW && (
              <Button kind="quiet" label={t('search.morePlaces')} onPress={() => setExpandedFor(text)} />
            )}
          </View>
        )
      ) : (
        <View className="gap-5 pt-2">
          {kind === 'motorway' && <MotorwayPicker />}
          <OtherModes />
          <RecentSearches />
        </View>
      )}
    </SearchBody>
  );
}
