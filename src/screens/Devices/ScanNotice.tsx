import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Button,
  Column,
  IconDisc,
  type IconName,
  Text,
  type Tone,
} from '../../components';
import {spacing} from '../../theme';

interface ScanNoticeProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: {label: string; onPress: () => void};
}

/** Takes the place of the device list, inside the caller's card. */
export function ScanNotice({
  icon,
  tone,
  title,
  message,
  action,
}: ScanNoticeProps): ReactElement {
  return (
    <Column>
      <Column gap="sm" align="center" style={styles.text}>
        <IconDisc name={icon} size={56} tone={tone} />
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({text: {padding: spacing.sm}});
