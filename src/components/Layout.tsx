import type {ReactElement} from 'react';
import {View, type ViewProps, type ViewStyle} from 'react-native';
import {createStyles, spacing} from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  isFlexible = false,
  style,
  ...props
}: StackProps): ReactElement {
  const styles = useStyles();
  const layout = {
    gap: gap === 'none' ? undefined : spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return (
    <View style={[layout, isFlexible && styles.flexible, style]} {...props} />
  );
}

export function Row({
  align = 'center',
  style,
  ...props
}: StackProps): ReactElement {
  const styles = useStyles();
  return <Column align={align} style={[styles.row, style]} {...props} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({colors}) => ({
  flexible: {flex: 1},
  row: {flexDirection: 'row'},
  divider: {height: 1, backgroundColor: colors.border},
}));
