import {
  type NavigationProp,
  type RouteProp,
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import {useCallback, useEffect, useState, useSyncExternalStore} from 'react';
import uuid from 'react-native-uuid';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useOpenThread, useSendMessage} from '../../services/coach.api';
import type {ChatRequest} from '../../services/coachClient';
import type {CoachPrompt, CoachStackParams} from './types';

/** A message without a reply. `error` is null while it is being sent. */
export interface OutgoingMessage {
  request: ChatRequest;
  error: unknown;
}

interface Conversation {
  /** Newest first. */
  outgoingMessages: OutgoingMessage[];
  isOpening: boolean;
  isAwaitingReply: boolean;
  reopen(): void;
  send(prompt: CoachPrompt): void;
  retry(request: ChatRequest): void;
}

function useIsVisible(): boolean {
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  return useIsFocused() && isAppActive;
}

/** Opens the thread whenever the screen is shown, and sends the route's prompt after that. */
export function useConversation(): Conversation {
  const navigation = useNavigation<NavigationProp<CoachStackParams>>();
  const prompt = useRoute<RouteProp<CoachStackParams>>().params?.prompt;
  const {mutate: openThread} = useOpenThread();
  const {mutateAsync: sendMessage} = useSendMessage();
  const [outgoingMessages, setOutgoingMessages] = useState<OutgoingMessage[]>(
    [],
  );

  const retry = useCallback(
    (request: ChatRequest) => {
      const setOutgoing = (replacement: OutgoingMessage[]) =>
        setOutgoingMessages(messages => [
          ...replacement,
          ...messages.filter(message => message.request.id !== request.id),
        ]);
      setOutgoing([{request, error: null}]);
      sendMessage(request).then(
        () => setOutgoing([]),
        error => setOutgoing([{request, error}]),
      );
    },
    [sendMessage],
  );
  const send = useCallback(
    (newPrompt: CoachPrompt) => retry({...newPrompt, id: uuid.v4()}),
    [retry],
  );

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

  return {
    outgoingMessages,
    isOpening: !hasOpened,
    isAwaitingReply: outgoingMessages.some(({error}) => error === null),
    reopen: () => openThread(),
    send,
    retry,
  };
}
