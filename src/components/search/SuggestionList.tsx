import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joined } from '../../i18n/describe';
import { placeDetail } from '../../i18n/places';
import type { Suggestion } from '../../search/suggestion';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/Section';

interface Props {
  suggestions: readonly Suggestion[];
  onChoose(suggestion: Suggestion): void;
}

export function SuggestionList({ suggestions, onChoose }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (suggestions.length === 0) return null;
  return (
    <View role="group" aria-label={t('search.suggestions')}>
      <RowGroup>
        {suggestions.map((suggestion, i) => (
          <Row
            // By position, so that a keystroke changes the rows' text and makes no new views.
            key={i}
            testID="suggestion"
            label={
              suggestion.corrected && i === 0
                ? t('search.didYouMean', { name: suggestion.label })
                : suggestion.label
            }
            detail={joined([
              placeDetail(t, suggestion),
              suggestion.corrected && i > 0 && t('search.similar'),
            ])}
            value={t('results.count', { count: suggestion.stationCount })}
            onPress={() => onChoose(suggestion)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
