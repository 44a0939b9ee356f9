import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Banner, Chip, Column} from '../../components';
import {getErrorText} from '../../services/apiError';
import type {ChatRequest} from '../../services/coachClient';
import {spacing} from '../../theme';
import {UserBubble} from './Bubble';
import {TypingIndicator} from './TypingIndicator';
import type {OutgoingMessage} from './useConversation';

interface ThreadFooterProps {
  outgoingMessages: OutgoingMessage[];
  isTyping: boolean;
  quickReplies: string[];
  onQuickReply: (text: string) => void;
  onRetry: (request: ChatRequest) => void;
}

/** What follows the stored messages: unanswered ones, then the typing state or quick replies. */
export function ThreadFooter({
  outgoingMessages,
  isTyping,
  quickReplies,
  onQuickReply,
  onRetry,
}: ThreadFooterProps): ReactElement {
  return (
    <Column gap="sm" style={styles.footer}>
      {[...outgoingMessages].reverse().map(({request, error}) => (
        <Column key={request.id} gap="sm">
          <UserBubble text={request.text} />
          {error !== null && (
            <Banner
              tone="error"
              message={`No reply. ${getErrorText(error)}`}
              action={{label: 'Retry', onPress: () => onRetry(request)}}
            />
          )}
        </Column>
      ))}
      {isTyping && <TypingIndicator />}
      {!isTyping && outgoingMessages.length === 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.quickReplies}>
          {quickReplies.map(text => (
            <Chip key={text} label={text} onPress={() => onQuickReply(text)} />
          ))}
        </ScrollView>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: {paddingTop: spacing.sm},
  strip: {marginHorizontal: -spacing.md},
  quickReplies: {gap: spacing.sm, paddingHorizontal: spacing.md},
});
