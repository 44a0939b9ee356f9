import {ApiError} from '../../src/services/apiError';
import {createUserMessage} from '../../src/services/coach.api';
import type {ChatMessage, CoachClient} from '../../src/services/coachClient';

export type CoachMode = 'server' | 'canned' | 'unreachable';

export const CANNED_BRIEFING = 'This is the canned coach. It reads no data.';
export const CANNED_REPLY = 'Ride steadily, eat well and sleep long.';

export function createCoachMessage(
  values: Pick<ChatMessage, 'id' | 'text'> & Partial<ChatMessage>,
): ChatMessage {
  const message = createUserMessage(values, new Date().toISOString());
  return {...message, role: 'coach', ...values};
}

/** Gives one fixed reply to everything, and keeps its thread in memory. */
export function createCannedCoach(): CoachClient {
  const messages = [
    createCoachMessage({
      id: 'briefing',
      kind: 'briefing',
      text: CANNED_BRIEFING,
    }),
  ];
  return {
    openThread: async () => undefined,
    listMessages: async () => ({items: [...messages], nextCursor: null}),
    async sendMessage(request) {
      const id = `reply-${request.id}`;
      const reply = createCoachMessage({id, text: CANNED_REPLY});
      if (!messages.some(message => message.id === id)) {
        messages.unshift(reply, createUserMessage(request, reply.ts));
      }
      return reply;
    },
  };
}

function createUnreachableCoach(): CoachClient {
  const error = new ApiError({
    status: null,
    code: 'network_error',
    message: 'The control panel made the coach unreachable',
  });
  const reject = () => Promise.reject(error);
  return {openThread: reject, listMessages: reject, sendMessage: reject};
}

/** Passes each call to the client that `getMode` names at that moment. */
export function createSwitchableCoach(
  server: CoachClient,
  getMode: () => CoachMode,
): CoachClient {
  const clients: Record<CoachMode, CoachClient> = {
    server,
    canned: createCannedCoach(),
    unreachable: createUnreachableCoach(),
  };
  return {
    openThread: () => clients[getMode()].openThread(),
    listMessages: cursor => clients[getMode()].listMessages(cursor),
    sendMessage: request => clients[getMode()].sendMessage(request),
  };
}
