import {isSameDay} from 'date-fns';
import {type ReactElement, useEffect, useRef} from 'react';
import {
  AccessibilityInfo,
  ActivityIndicator,
  FlatList,
  type LayoutChangeEvent,
  ScrollView,
  View,
} from 'react-native';
import {
  EmptyState,
  HEADER_OVERLAP,
  QueryView,
  ScreenLayout,
  Skeleton,
} from '../../components';
import {useThread} from '../../services/coach.api';
import type {ChatMessage} from '../../services/coachClient';
import {createStyles, radii, sizes, spacing} from '../../theme';
import {Composer} from './Composer';
import {MessageView} from './MessageView';
import {SkillTiles} from './SkillTiles';
import {ThreadFooter} from './ThreadFooter';
import {useOutbox} from './useOutbox';
import {useThreadOpening} from './useThreadOpening';

const QUICK_REPLIES_HEIGHT = sizes.touchTarget + spacing.sm;

/** Has a screen reader say each new message. */
function useReplyAnnouncement(newest: ChatMessage | undefined): void {
  const announcedId = useRef(newest?.id);
  useEffect(() => {
    if (newest && newest.id !== announcedId.current) {
      announcedId.current = newest.id;
      AccessibilityInfo.announceForAccessibility(newest.text);
    }
  }, [newest]);
}

export function CoachScreen(): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const listHeight = useRef(0);
  const thread = useThread();
  const outbox = useOutbox(thread.data);
  const {outgoingMessages, isAwaitingReply} = outbox;
  const {isOpening, reopen} = useThreadOpening(outbox.send);
  const messages = thread.data ?? [];
  useReplyAnnouncement(messages[0]);

  function sendText(text: string) {
    if (!isAwaitingReply) {
      outbox.send({text});
      // A fast reply would interrupt an animation before the end of the thread.
      listRef.current?.scrollToOffset({offset: 0, animated: false});
    }
  }

  /** A reply taller than the list would otherwise show only its end. */
  function revealMessageStart({nativeEvent: {layout}}: LayoutChangeEvent) {
    const offset = layout.height + QUICK_REPLIES_HEIGHT - listHeight.current;
    if (listHeight.current > 0 && offset > 0) {
      listRef.current?.scrollToOffset({offset});
    }
  }

  function isFirstOfDay(message: ChatMessage, index: number): boolean {
    const previous = messages[index + 1];
    return previous === undefined || !isSameDay(message.ts, previous.ts);
  }

  const skeleton = <Skeleton cardCount={2} />;
  return (
    <ScreenLayout title="Coach" hasBackButton={false} isScrollable={false}>
      <View style={styles.page}>
        <SkillTiles onSelect={sendText} />
        <View style={styles.panel}>
          {messages.length + outgoingMessages.length === 0 ? (
            <ScrollView contentContainerStyle={styles.placeholder}>
              <QueryView
                query={{
                  data: thread.data,
                  error: thread.error,
                  refetch: reopen,
                }}
                skeleton={skeleton}>
                {() =>
                  isOpening ? (
                    skeleton
                  ) : (
                    <EmptyState
                      icon="message-text-outline"
                      title="Ask me anything"
                      message="I read your rides, sleep and food together."
                    />
                  )
                }
              </QueryView>
            </ScrollView>
          ) : (
            <FlatList
              ref={listRef}
              onLayout={event =>
                (listHeight.current = event.nativeEvent.layout.height)
              }
              inverted
              data={messages}
              keyExtractor={({id}) => id}
              renderItem={({item, index}) => (
                <View
                  onLayout={
                    index === 0 && !item.proposal
                      ? revealMessageStart
                      : undefined
                  }>
                  <MessageView
                    message={item}
                    isFirstOfDay={isFirstOfDay(item, index)}
                  />
                </View>
              )}
              // The list is inverted, so its header is at the bottom.
              ListHeaderComponent={
                <ThreadFooter
                  outbox={outbox}
                  quickReplies={messages[0]?.quickReplies ?? []}
                  onQuickReply={sendText}
                />
              }
              ListFooterComponent={
                thread.isFetchingNextPage ? (
                  <ActivityIndicator aria-label="Loading earlier messages" />
                ) : null
              }
              onEndReached={() => {
                if (thread.hasNextPage && !thread.isFetching) {
                  void thread.fetchNextPage();
                }
              }}
              keyboardDismissMode="on-drag"
              keyboardShouldPersistTaps="handled"
              showsVerticalScrollIndicator={false}
              contentContainerStyle={styles.messages}
            />
          )}
          <Composer isDisabled={isAwaitingReply} onSend={sendText} />
        </View>
      </View>
    </ScreenLayout>
  );
}

const useStyles = createStyles(({colors}) => ({
  page: {flex: 1, gap: spacing.sm, paddingTop: HEADER_OVERLAP + spacing.md},
  panel: {
    flex: 1,
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  placeholder: {flexGrow: 1, justifyContent: 'center'},
  // In an inverted list, flex-end puts a short thread at the top.
  messages: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
  },
}));
