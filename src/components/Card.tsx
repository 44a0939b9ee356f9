import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {createStyles, radii, spacing} from '../theme';
import {Row} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface CardProps {
  title?: string;
  /** Shown at the right of the title; a string is set as a muted caption. */
  accessory?: ReactNode;
  onPress?: () => void;
  /** Without it, screen readers read a pressable card's text. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({
  title,
  accessory,
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {title !== undefined && (
        <Row
          gap="none"
          justify="space-between"
          style={[
            styles.header,
            typeof accessory === 'string' && styles.wrapping,
          ]}>
          <Text role="heading" variant="heading" style={styles.shrinking}>
            {title}
          </Text>
          {typeof accessory === 'string' ? (
            <Text variant="caption" color="textMuted" style={styles.shrinking}>
              {accessory}
            </Text>
          ) : (
            accessory
          )}
        </Row>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.card, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{content}</View>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  header: {columnGap: spacing.md},
  wrapping: {flexWrap: 'wrap'},
  shrinking: {flexShrink: 1},
}));
