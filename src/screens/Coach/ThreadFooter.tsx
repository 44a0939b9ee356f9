import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip, Column, Row, Text} from '../../components';
import {getErrorText} from '../../services/apiError';
import {spacing} from '../../theme';
import {UserBubble} from './Bubble';
import {TypingIndicator} from './TypingIndicator';
import type {Outbox} from './useOutbox';

interface ThreadFooterProps {
  outbox: Outbox;
  quickReplies: string[];
  onQuickReply: (text: string) => void;
}

/** What follows the stored messages: unanswered ones, then the typing state or quick replies. */
export function ThreadFooter({
  outbox: {outgoingMessages, isAwaitingReply, retry, remove},
  quickReplies,
  onQuickReply,
}: ThreadFooterProps): ReactElement {
  return (
    <Column gap="sm" style={styles.footer}>
      {outgoingMessages.map(({request, isSending, error}) => (
        <Column key={request.id} gap="xs">
          <UserBubble text={request.text} />
          {!isSending && (
            <>
              <Text
                role="alert"
                variant="captionStrong"
                color="error"
                align="right"
                style={styles.error}>
                {error ? getErrorText(error) : 'This message got no reply.'}
              </Text>
              <Row gap="sm" justify="flex-end">
                <Chip
                  label="Delete"
                  icon="trash-can-outline"
                  onPress={() => remove(request.id)}
                />
                <Chip
                  label="Retry"
                  icon="refresh"
                  onPress={() => retry(request)}
                />
              </Row>
            </>
          )}
        </Column>
      ))}
      {isAwaitingReply && <TypingIndicator />}
      {outgoingMessages.length === 0 && (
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
  error: {alignSelf: 'flex-end', maxWidth: '75%'},
  strip: {marginHorizontal: -spacing.md},
  quickReplies: {gap: spacing.sm, paddingHorizontal: spacing.md},
});
