import {
  type NavigationProp,
  type RouteProp,
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import {useEffect, useState, useSyncExternalStore} from 'react';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useOpenThread} from '../../services/coach.api';
import type {CoachPrompt, CoachStackParams} from './types';

function useIsVisible(): boolean {
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  return useIsFocused() && isAppActive;
}

/** Opens the thread whenever the screen is shown, and sends the route's prompt after that. */
export function useThreadOpening(send: (prompt: CoachPrompt) => void): {
  isOpening: boolean;
  reopen(): void;
} {
  const navigation = useNavigation<NavigationProp<CoachStackParams>>();
  const prompt = useRoute<RouteProp<CoachStackParams>>().params?.prompt;
  const {mutate: openThread} = useOpenThread();
  const isVisible = useIsVisible();
  const isOnline = useIsOnline();
  const [hasOpened, setHasOpened] = useState(false);
  // `isOnline` repeats an opening that failed offline.
  useEffect(() => {
    setHasOpened(false);
    if (isVisible) {
      openThread(undefined, {onSettled: () => setHasOpened(true)});
    }
  }, [isVisible, isOnline, openThread]);

  useEffect(() => {
    if (prompt && hasOpened) {
      navigation.setParams({prompt: undefined});
      send(prompt);
    }
  }, [prompt, hasOpened, navigation, send]);

  return {isOpening: !hasOpened, reopen: () => openThread()};
}
