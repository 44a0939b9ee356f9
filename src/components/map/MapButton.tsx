import type {ReactElement} from 'react';
import {createStyles, radii, sizes} from '../../theme';
import {Icon, type IconName} from '../Icon';
import {Touchable} from '../Touchable';

interface MapButtonProps {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A round button that floats above a map. */
export function MapButton({
  icon,
  label,
  isDisabled = false,
  onPress,
}: MapButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}>
      <Icon name={icon} />
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: '0 2px 8px rgba(5, 7, 11, 0.18)',
  },
}));
