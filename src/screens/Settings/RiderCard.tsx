import type {ReactElement} from 'react';
import {View} from 'react-native';
import {
  Card,
  Column,
  Divider,
  Row,
  Stat,
  StatGrid,
  Text,
} from '../../components';
import {useUnits} from '../../hooks/useUnits';
import type {User} from '../../services/users.api';
import {createStyles, radii} from '../../theme';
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

export function RiderCard({user}: {user: User}): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  return (
    <Card>
      <Row>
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
      </Row>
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
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
