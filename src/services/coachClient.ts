import {
  type ApiClient,
  createTimeoutFetch,
  getData,
  type Schemas,
} from './apiClient';

export type ChatMessage = Schemas['ChatMessage'];
export type ChatPage = Schemas['ChatMessagePage'];
/** The server answers a repeated `id` with its first reply, so a retry adds no duplicate. */
export type ChatRequest = Schemas['ChatRequest'] & {id: string};

export const MAX_MESSAGE_LENGTH = 1000;
const REPLY_TIMEOUT_MS = 30_000;
const PAGE_SIZE = 30;

/** Each call rejects with `ApiError` when the coach is unreachable, refuses or is too slow. */
export interface CoachClient {
  /** Adds the briefing and the weekly review if they are due, and any pending proposal. */
  openThread(): Promise<void>;
  /** Newest first. */
  listMessages(cursor?: string): Promise<ChatPage>;
  sendMessage(request: ChatRequest): Promise<ChatMessage>;
}

export function createCoachClient(api: ApiClient): CoachClient {
  return {
    async openThread() {
      await api.POST('/coach/briefing');
    },
    listMessages: cursor =>
      getData(
        api.GET('/coach/messages', {
          params: {query: {cursor, limit: PAGE_SIZE}},
        }),
      ),
    sendMessage: body =>
      getData(
        api.POST('/coach/messages', {
          body,
          fetch: createTimeoutFetch(REPLY_TIMEOUT_MS),
        }),
      ),
  };
}
