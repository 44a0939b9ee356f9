import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import {useAppServices} from '../core/AppServicesContext';
import type {ChatMessage, ChatPage, ChatRequest} from './coachClient';
import {planKeys} from './uploads/sessionUploads';

export const coachKeys = {thread: ['coach', 'thread']} as const;

export function createUserMessage(
  {id, text}: ChatRequest,
  ts: string,
): ChatMessage {
  return {
    id,
    ts,
    text,
    role: 'user',
    kind: 'chat',
    proposal: null,
    quickReplies: [],
    rows: [],
    link: null,
    route: null,
  };
}

/** The messages, newest first. */
export function useThread(): UseInfiniteQueryResult<ChatMessage[]> {
  const {coach} = useAppServices();
  return useInfiniteQuery({
    queryKey: coachKeys.thread,
    queryFn: ({pageParam}) => coach.listMessages(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
  });
}

export function useOpenThread(): UseMutationResult<void, Error, void> {
  const {coach, queryClient} = useAppServices();
  return useMutation({
    mutationFn: () => coach.openThread(),
    async onSuccess() {
      // An invalidation alone would reuse a first fetch that started before the briefing existed.
      await queryClient.cancelQueries({queryKey: coachKeys.thread});
      await queryClient.invalidateQueries({queryKey: coachKeys.thread});
    },
  });
}

function addExchange(
  thread: InfiniteData<ChatPage>,
  request: ChatRequest,
  reply: ChatMessage,
): InfiniteData<ChatPage> {
  const exchange = [reply, createUserMessage(request, reply.ts)];
  const pages = thread.pages.map((page, index) => {
    const olderItems = page.items
      .filter(({id}) => id !== request.id && id !== reply.id)
      // The server moves a proposal to the latest message that offers it.
      .map(item =>
        item.proposal?.id === reply.proposal?.id
          ? {...item, proposal: null}
          : item,
      );
    return {
      ...page,
      items: index === 0 ? [...exchange, ...olderItems] : olderItems,
    };
  });
  return {...thread, pages};
}

export function useSendMessage(): UseMutationResult<
  ChatMessage,
  Error,
  ChatRequest
> {
  const {coach, queryClient} = useAppServices();
  return useMutation({
    mutationFn: request => coach.sendMessage(request),
    async onSuccess(reply, request) {
      const queryKey = coachKeys.thread;
      const thread = queryClient.getQueryData<InfiniteData<ChatPage>>(queryKey);
      // A typed "yes" accepts a proposal, and a new proposal supersedes the last one.
      void queryClient.invalidateQueries({queryKey: planKeys.all});
      if (thread && !queryClient.isFetching({queryKey})) {
        queryClient.setQueryData(queryKey, addExchange(thread, request, reply));
      } else {
        await queryClient.cancelQueries({queryKey});
        await queryClient.invalidateQueries({queryKey});
      }
    },
  });
}
