import { router } from 'expo-router';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { SavedRoute } from '../../domain/savedRoute';
import { useFormats } from '../../hooks/useLocale';
import { joined } from '../../i18n/describe';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { RouteIcon, TrashIcon } from '../ui/icons';
import { Row } from '../ui/Row';

const SWIPE_TO_DELETE = 80;

function renderBin(): ReactElement {
  return (
    <View className="flex-1 items-end justify-center bg-bad px-5">
      <Icon of={TrashIcon} tone="on-accent" />
    </View>
  );
}

/** A saved route's row. A swipe to the left deletes it, and so does its button. */
export function RouteItem({
  route,
  onDelete,
}: {
  route: SavedRoute;
  onDelete(): Promise<void>;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const swipeable = useRef<SwipeableMethods>(null);
  // In a browser, a drag with the mouse also ends in a click.
  const dragging = useRef(false);
  return (
    <View className="overflow-hidden rounded-md">
      <Swipeable
        ref={swipeable}
        renderRightActions={renderBin}
        rightThreshold={SWIPE_TO_DELETE}
        onSwipeableOpenStartDrag={() => (dragging.current = true)}
        onSwipeableClose={() => (dragging.current = false)}
        onSwipeableOpen={() => void onDelete().then(() => swipeable.current?.close())}
      >
        <View className="bg-card py-1">
          <Row
            testID="route"
            icon={RouteIcon}
            label={route.name}
            detail={joined([
              formats.distance(route.distanceKm),
              t('results.count', { count: route.stationIds.length }),
            ])}
            onPress={() =>
              dragging.current || router.navigate({ pathname: '/routes/[id]', params: { id: route.id } })
            }
            action={
              <IconButton
                label={t('routes.deleteNamed', { name: route.name })}
                icon={TrashIcon}
                tone="muted"
                onPress={onDelete}
              />
            }
          />
        </View>
      </Swipeable>
    </View>
  );
}
