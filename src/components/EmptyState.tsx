import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../theme';
import {Button} from './Button';
import {Card} from './Card';
import {IconDisc, type IconName} from './Icon';
import {Column} from './Layout';
import {Text} from './Text';
import type {Tone} from './tones';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: {
    label: string;
    onPress: () => void;
    icon?: IconName;
    isLoading?: boolean;
  };
  /** Secondary actions, below `action`. */
  children?: ReactNode;
}

/** The content of `EmptyState`, for the inside of another card. */
export function Notice({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column>
      <Column gap="sm" align="center" style={styles.text}>
        <IconDisc name={icon} size={72} tone={tone} />
        <Text
          role="heading"
          variant="title"
          align="center"
          style={styles.title}>
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
      {children}
    </Column>
  );
}

export function EmptyState(props: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Notice {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.xl},
  text: {paddingVertical: spacing.sm},
  title: {marginTop: spacing.sm},
});
