import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useRef } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import type { SearchTarget } from '../search/types';
import { choose, openTextSearch } from '../store/searchSession';

/** Goes to the map when a link opened this screen and there is nothing to go back to. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Going back, for a sheet that a tap and a swipe may both close. */
export function useLeaveOnce(): () => void {
  const left = useRef(false);
  return useCallback(() => {
    if (!left.current) goBack();
    left.current = true;
  }, []);
}

export function useOpenMenu(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    Keyboard.dismiss();
    navigation.dispatch({ type: 'OPEN_DRAWER' });
  }, [navigation]);
}

export function openStation(id: string): void {
  Keyboard.dismiss();
  router.navigate({ pathname: '/station/[id]', params: { id } });
}

/** Lets Android's back button close a panel before it leaves the screen. */
export function useCloseOnBack(close: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        close();
        return true;
      });
      return () => subscription.remove();
    }, [close]),
  );
}

export function chooseAndShow(target: SearchTarget): void {
  Keyboard.dismiss();
  choose(target);
}

export function searchByText(): void {
  openTextSearch();
  router.navigate('/search');
}
