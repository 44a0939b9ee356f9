import type {ReactElement, ReactNode} from 'react';
import {Icon, Text, Touchable} from '../../components';
import {createStyles, radii, spacing} from '../../theme';

interface OptionTileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A preview of the option. */
  children: ReactNode;
}

export function OptionTile({
  label,
  isSelected,
  onPress,
  children,
}: OptionTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.tile, isSelected && styles.selectedTile]}>
      {children}
      <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'primary' : 'textMuted'}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.tile,
    borderColor: colors.border,
  },
  selectedTile: {borderColor: colors.primary},
}));
