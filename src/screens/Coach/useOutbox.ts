import {useCallback, useEffect, useState} from 'react';
import uuid from 'react-native-uuid';
import {useAppDispatch, useAppSelector} from '../../core/hooks';
import {useSession} from '../../hooks/useSession';
import {useSendMessage} from '../../services/coach.api';
import type {ChatMessage, ChatRequest} from '../../services/coachClient';
import {addUnansweredMessage, removeUnansweredMessage} from './coachSlice';
import type {CoachPrompt} from './types';

interface Attempt {
  isSending: boolean;
  /** Absent while sending, and for a message from an earlier launch. */
  error?: unknown;
}

export interface OutgoingMessage extends Attempt {
  request: ChatRequest;
}

export interface Outbox {
  /** Oldest first. */
  outgoingMessages: OutgoingMessage[];
  isAwaitingReply: boolean;
  send(prompt: CoachPrompt): void;
  retry(request: ChatRequest): void;
  remove(messageId: string): void;
}

/** Sends messages, and keeps each in the persisted state until `thread` contains it. */
export function useOutbox(thread: ChatMessage[] | undefined): Outbox {
  const dispatch = useAppDispatch();
  const userId = useSession().userId ?? '';
  const requests = useAppSelector(
    ({coach}) => coach.unansweredByUserId[userId],
  );
  const {mutateAsync: sendMessage} = useSendMessage();
  const [attemptById, setAttemptById] = useState<Record<string, Attempt>>({});

  const remove = useCallback(
    (messageId: string) => {
      dispatch(removeUnansweredMessage({userId, messageId}));
    },
    [dispatch, userId],
  );
  const retry = useCallback(
    (request: ChatRequest) => {
      const setAttempt = (attempt: Attempt) =>
        setAttemptById(attempts => ({...attempts, [request.id]: attempt}));
      setAttempt({isSending: true});
      sendMessage(request).then(
        () => remove(request.id),
        error => setAttempt({isSending: false, error}),
      );
    },
    [remove, sendMessage],
  );
  const send = useCallback(
    (prompt: CoachPrompt) => {
      const request = {...prompt, id: uuid.v4()};
      dispatch(addUnansweredMessage({userId, request}));
      retry(request);
    },
    [dispatch, retry, userId],
  );

  // The server can have stored a message whose reply timed out.
  const isStored = (request: ChatRequest) =>
    thread?.some(({id}) => id === request.id) ?? false;
  const storedId = requests?.find(isStored)?.id;
  useEffect(() => {
    if (storedId !== undefined) {
      remove(storedId);
    }
  }, [remove, storedId]);

  const outgoingMessages = (requests ?? [])
    .filter(request => !isStored(request))
    .map(request => ({request, isSending: false, ...attemptById[request.id]}));
  return {
    outgoingMessages,
    isAwaitingReply: outgoingMessages.some(({isSending}) => isSending),
    send,
    retry,
    remove,
  };
}
