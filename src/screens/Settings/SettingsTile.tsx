import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card, Column, IconDisc, type IconName, Text} from '../../components';

interface SettingsTileProps {
  icon: IconName;
  title: string;
  /** The current value, or what the tile holds. */
  summary: string;
  onPress: () => void;
}

export function SettingsTile({
  icon,
  title,
  summary,
  onPress,
}: SettingsTileProps): ReactElement {
  return (
    <Card
      accessibilityLabel={`${title}: ${summary}`}
      onPress={onPress}
      style={styles.tile}>
      <IconDisc name={icon} size={40} />
      <Column gap="none">
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.15}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {summary}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({tile: {flexGrow: 1, flexBasis: '40%'}});
