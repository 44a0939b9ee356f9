import type {ReactElement} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {createStyles, radii, spacing} from '../theme';
import {IconDisc, type IconName} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';

type ToastTone = 'success' | 'error' | 'primary';

const ICONS: Record<ToastTone, IconName> = {
  success: 'check',
  error: 'alert-circle-outline',
  primary: 'information-outline',
};

export function showToast(message: string, tone: ToastTone = 'success'): void {
  Toast.show({
    type: 'message',
    text1: message,
    props: {tone},
    visibilityTime: tone === 'error' ? 6000 : 3000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({
  message,
  tone,
}: {
  message?: string;
  tone: ToastTone;
}): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.toast}>
      <IconDisc name={ICONS[tone]} size={32} tone={tone} />
      <Text variant="bodyStrong" color="surface" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({text1, props}) => <ToastCard message={text1} tone={props.tone} />,
};

export function ToastHost(): ReactElement {
  return (
    <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 60} />
  );
}

const useStyles = createStyles(({colors}) => ({
  toast: {
    maxWidth: '92%',
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.textMuted,
    // Inverted colours separate the toast from the card under it.
    backgroundColor: colors.text,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
  },
  message: {flexShrink: 1},
}));
