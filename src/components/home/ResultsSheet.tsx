import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Found } from '../../hooks/useFound';
import { useCloseOnBack } from '../../hooks/useNavigationActions';
import { Results } from '../results/Results';
import { RadiusSlider } from '../search/RadiusSlider';
import { IconButton } from '../ui/IconButton';
import { ChevronDownIcon, ChevronUpIcon, XIcon } from '../ui/icons';
import { HANDLE_HEIGHT, Sheet } from '../ui/Sheet';
import { Type } from '../ui/Type';

interface Props {
  found: Found;
  /** The sheet's height beside the map, and when it is enlarged. */
  low: number;
  high: number;
  onClose(): void;
}

export function ResultsSheet({ found, low, high, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const snapPoints = useMemo(() => [low, high], [low, high]);
  useCloseOnBack(onClose);
  return (
    // Dragging the content scrolls the list or moves the slider, so the sheet moves by its handle and its button.
    <Sheet
      index={index}
      snapPoints={snapPoints}
      enableContentPanningGesture={false}
      onChange={(to) => to >= 0 && setIndex(to)}
      onClose={onClose}
    >
      <View
        className="w-full max-w-[720px] self-center"
        style={{ height: snapPoints[index] - HANDLE_HEIGHT }}
      >
        <View className="flex-row items-center pl-4 pr-1">
          <View className="flex-1">
            {found.query.reach === 'slider' ? (
              <RadiusSlider />
            ) : (
              <Type role="heading" size="heading">
                {t('map.results')}
              </Type>
            )}
          </View>
          <IconButton
            label={t(index === 0 ? 'map.expand' : 'map.collapse')}
            icon={index === 0 ? ChevronUpIcon : ChevronDownIcon}
            tone="muted"
            onPress={() => setIndex(1 - index)}
          />
          <IconButton label={t('action.close')} icon={XIcon} tone="muted" onPress={onClose} />
        </View>
        <Results found={found} />
      </View>
    </Sheet>
  );
}
