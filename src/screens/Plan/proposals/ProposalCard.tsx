import {type ReactElement, useState} from 'react';
import {
  Banner,
  Button,
  Card,
  Column,
  Pill,
  Row,
  showToast,
  Text,
} from '../../../components';
import {ApiError, getErrorText} from '../../../services/apiError';
import {
  type PlanChange,
  type Proposal,
  useAnswerProposal,
  useProposal,
} from '../../../services/proposals.api';
import {createStyles, spacing} from '../../../theme';
import {WorkoutProfile} from '../WorkoutProfile';
import {describeChange} from './changeText';

const COLLAPSED_CHANGE_COUNT = 3;
const OUTDATED_TEXT = 'Your plan has changed since, so this no longer applies.';
const ANSWERS = {
  accepted: {label: 'Accepted', icon: 'check', tone: 'success'},
  declined: {label: 'Declined', icon: 'close', tone: 'neutral'},
  outdated: {label: 'Out of date', icon: 'history', tone: 'neutral'},
} as const;

function ChangeView({change, isOnly}: {change: PlanChange; isOnly: boolean}) {
  const styles = useStyles();
  const {day, before, after, afterDetail} = describeChange(change);
  return (
    <Column gap={isOnly ? 'xs' : 'none'}>
      <Text variant="captionStrong" color={isOnly ? 'primary' : 'textMuted'}>
        {isOnly ? `Proposed change · ${day}` : day}
      </Text>
      {before !== null && (
        <Text
          aria-label={`Before: ${before}`}
          variant="caption"
          color="textMuted"
          style={styles.before}>
          {before}
        </Text>
      )}
      <Row gap="none" align="baseline" style={styles.after}>
        <Text
          variant={isOnly ? 'heading' : 'bodyStrong'}
          style={styles.afterTitle}>
          {after}
        </Text>
        {afterDetail !== undefined && (
          <Text variant="caption" color="textMuted">
            {afterDetail}
          </Text>
        )}
      </Row>
      {isOnly && change.after?.state === 'planned' && (
        <WorkoutProfile intervals={change.after.workout.intervals} />
      )}
    </Column>
  );
}

function ChangeList({proposal}: {proposal: Proposal}) {
  const [isExpanded, setIsExpanded] = useState(false);
  // A block's new sessions say more than the ones that it removes.
  const changes = [
    ...proposal.changes.filter(({after}) => after !== null),
    ...proposal.changes.filter(({after}) => after === null),
  ];
  return (
    <>
      {changes.length > 1 && (
        <Text role="heading" variant="captionStrong" color="primary">
          Proposed changes · {proposal.title}
        </Text>
      )}
      {changes
        .slice(0, isExpanded ? undefined : COLLAPSED_CHANGE_COUNT)
        .map(change => (
          <ChangeView
            key={change.sessionId}
            change={change}
            isOnly={changes.length === 1}
          />
        ))}
      {changes.length > COLLAPSED_CHANGE_COUNT && (
        <Button
          label={isExpanded ? 'Show fewer' : `Show all ${changes.length}`}
          variant="plain"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

interface ProposalCardProps {
  proposal: Proposal;
  /** False where a message beside the card already gives the reason. */
  isReasonShown?: boolean;
  /** False inside a sheet, which is already a card. */
  hasFrame?: boolean;
  onAnswered?: () => void;
}

/** Shows a proposal's before and after, with Accept and Decline until it is answered. */
export function ProposalCard({
  proposal: initialProposal,
  isReasonShown = true,
  hasFrame = true,
  onAnswered,
}: ProposalCardProps): ReactElement {
  const styles = useStyles();
  const proposal = useProposal(initialProposal);
  const mutation = useAnswerProposal(proposal.id);

  function answer(choice: 'accept' | 'decline'): void {
    mutation.mutate(choice, {
      onSuccess() {
        showToast(choice === 'accept' ? 'Plan updated' : 'Plan unchanged');
        onAnswered?.();
      },
      onError(error) {
        if (error instanceof ApiError && error.code === 'proposal_outdated') {
          showToast(OUTDATED_TEXT, 'error');
        }
      },
    });
  }

  return (
    <Card
      style={[
        hasFrame ? styles.card : styles.frameless,
        proposal.state === 'pending' && styles.pending,
      ]}>
      <ChangeList proposal={proposal} />
      {isReasonShown && <Text color="textMuted">{proposal.reason}</Text>}
      {proposal.state === 'pending' ? (
        <>
          {mutation.error && (
            <Banner tone="error" message={getErrorText(mutation.error)} />
          )}
          <Row gap="sm">
            {(['decline', 'accept'] as const).map(choice => (
              <Button
                key={choice}
                label={choice === 'accept' ? 'Accept' : 'Decline'}
                variant={choice === 'accept' ? 'primary' : 'secondary'}
                isLoading={mutation.isPending && mutation.variables === choice}
                isDisabled={mutation.isPending}
                onPress={() => answer(choice)}
                style={styles.button}
              />
            ))}
          </Row>
        </>
      ) : (
        <Row>
          <Pill {...ANSWERS[proposal.state]} />
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {borderWidth: 1, borderColor: colors.border},
  frameless: {padding: 0},
  pending: {borderColor: colors.primary},
  before: {textDecorationLine: 'line-through'},
  after: {flexWrap: 'wrap', columnGap: spacing.sm},
  afterTitle: {flexShrink: 1},
  button: {flex: 1},
}));
