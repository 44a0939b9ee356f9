import type {ReactElement} from 'react';
import {View} from 'react-native';
import {
  Card,
  Column,
  Divider,
  Icon,
  Stat,
  StatGrid,
  Text,
  Touchable,
} from '../../components';
import {useUnits} from '../../hooks/useUnits';
import type {User} from '../../services/users.api';
import {createStyles, radii, spacing} from '../../theme';
import {formatNumber, getQuantity} from '../../utils/format';

export function formatWattsPerKg({ftpW, weightKg}: User): string {
  return formatNumber(ftpW && weightKg ? ftpW / weightKg : null, 1);
}

function getInitials(name: string): string {
  const words = name.split(/\s+/).slice(0, 2);
  return words
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

interface RiderCardProps {
  user: User;
  onEdit: () => void;
}

export function RiderCard({user, onEdit}: RiderCardProps): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  return (
    <Card>
      <Touchable
        aria-label={`Profile: ${user.displayName}, ${user.email}`}
        onPress={() => onEdit()}
        style={styles.profile}>
        <View aria-hidden style={styles.avatar}>
          <Text variant="title" color="onPrimary" maxFontSizeMultiplier={1}>
            {getInitials(user.displayName ?? user.email)}
          </Text>
        </View>
        <Column gap="none" isFlexible>
          <Text variant="title" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {user.email}
          </Text>
        </Column>
        <Icon name="chevron-right" color="textMuted" />
      </Touchable>
      <Divider />
      <StatGrid>
        <Stat label="FTP" value={formatNumber(user.ftpW)} unit="W" term="ftp" />
        <Stat label="W/kg" value={formatWattsPerKg(user)} term="wattsPerKg" />
        <Stat label="Weight" {...getQuantity(user.weightKg, 'weight', units)} />
      </StatGrid>
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  profile: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
