import {memo} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  Column,
  Icon,
  type IconName,
  joinUnits,
  Row,
  Text,
} from '../../components';
import {useIsNarrowLayout} from '../../hooks/useIsNarrowLayout';
import type {ChatMessage} from '../../services/coachClient';
import {createStyles, spacing} from '../../theme';
import {formatDay} from '../../utils/format';
import {ProposalCard} from '../Plan/proposals/ProposalCard';
import {CoachBubble, UserBubble} from './Bubble';
import {MessageLink} from './MessageLink';
import {RouteCard} from './RouteCard';

const HEADINGS: Partial<
  Record<ChatMessage['kind'], {label: string; icon: IconName}>
> = {
  briefing: {label: 'Daily briefing', icon: 'weather-sunset-up'},
  review: {label: 'Weekly review', icon: 'calendar-check-outline'},
};

const LABEL_CHARACTER_WIDTH = 9;

/** The width, at a font scale of 1, at which no label breaks inside a word. */
function estimateLabelWidth(rows: ChatMessage['rows']): number {
  const words = rows.flatMap(({label}) => label.split(' '));
  return Math.max(0, ...words.map(word => word.length)) * LABEL_CHARACTER_WIDTH;
}

function CoachMessage({message}: {message: ChatMessage}) {
  const styles = useStyles();
  const {id, kind, text, rows, link, proposal, route} = message;
  const heading = HEADINGS[kind];
  const isNarrowLayout = useIsNarrowLayout();
  const minWidth = estimateLabelWidth(rows) * useWindowDimensions().fontScale;
  return (
    <>
      <CoachBubble isWide={rows.length > 0 || heading !== undefined}>
        {heading && (
          <Row gap="xs">
            <Icon name={heading.icon} size={16} color="primary" />
            <Text role="heading" variant="captionStrong" color="primary">
              {heading.label}
            </Text>
          </Row>
        )}
        <Text selectable>{joinUnits(text)}</Text>
        {rows.map((row, index) => (
          <Row
            key={index}
            accessible
            align="flex-start"
            style={[styles.row, isNarrowLayout && styles.stackedRow]}
            gap={isNarrowLayout ? 'none' : 'md'}>
            <Text
              variant="bodyStrong"
              color="textMuted"
              style={!isNarrowLayout && [styles.rowLabel, {minWidth}]}>
              {row.label}
            </Text>
            <Text style={!isNarrowLayout && styles.rowText}>
              {joinUnits(row.text)}
            </Text>
          </Row>
        ))}
        {link && <MessageLink link={link} />}
      </CoachBubble>
      {proposal && (
        <ProposalCard
          proposal={proposal}
          isReasonShown={proposal.kind === 'block' && kind !== 'reminder'}
        />
      )}
      {route && <RouteCard routeId={id} route={route} />}
    </>
  );
}

interface MessageViewProps {
  message: ChatMessage;
  isFirstOfDay: boolean;
}

export const MessageView = memo(({message, isFirstOfDay}: MessageViewProps) => {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.message}>
      {isFirstOfDay && (
        <Text variant="captionStrong" color="textMuted" align="center">
          {formatDay(new Date(message.ts))}
        </Text>
      )}
      {message.role === 'user' ? (
        <UserBubble text={message.text} />
      ) : (
        <CoachMessage message={message} />
      )}
    </Column>
  );
});

const useStyles = createStyles(({colors}) => ({
  message: {paddingTop: spacing.md},
  row: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  rowLabel: {width: '25%'},
  stackedRow: {flexDirection: 'column'},
  rowText: {flex: 1},
}));
