import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
} from 'react';
import {ScrollView} from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, radii, spacing} from '../theme';
import {IconButton} from './Button';
import {Row} from './Layout';
import {Text} from './Text';

interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Called for the close button, the scrim, a drag and Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet as tall as its content. `children` mount only while it is visible.
 * iOS presents one modal per parent, so a sheet that opens over another belongs in its `children`.
 */
export function Sheet({isVisible, ...props}: SheetProps): ReactElement | null {
  return isVisible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  onClose,
  children,
}: Omit<SheetProps, 'isVisible'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const sheetRef = useRef<ComponentRef<typeof RBSheet>>(null);
  // RBSheet's drag handler keeps the callbacks of its first render.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });
  useEffect(() => sheetRef.current?.open(), []);

  function requestClose(): void {
    // RBSheet has hidden itself, but `isVisible` decides: the parent may ask a question first.
    sheetRef.current?.open();
    onCloseRef.current();
  }

  return (
    <RBSheet
      ref={sheetRef}
      draggable
      openDuration={0}
      closeDuration={0}
      onClose={requestClose}
      customAvoidingViewProps={{behavior: 'padding'}}
      customModalProps={{
        'aria-label': title,
        animationType: isMotionReduced ? 'none' : 'fade',
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        onRequestClose: onClose,
      }}
      customStyles={{
        wrapper: [styles.scrim, {paddingTop: insets.top + spacing.lg}],
        container: styles.sheet,
        draggableIcon: styles.handle,
      }}>
      <Row style={styles.header}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon="close"
          label="Close"
          variant="floating"
          onPress={onClose}
        />
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          {paddingBottom: insets.bottom + spacing.lg},
        ]}>
        {children}
      </ScrollView>
    </RBSheet>
  );
}

const useStyles = createStyles(({colors}) => ({
  scrim: {backgroundColor: colors.scrim},
  sheet: {
    height: 'auto',
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  handle: {marginBottom: 0, backgroundColor: colors.border},
  header: {paddingLeft: spacing.xl, paddingRight: spacing.md},
  title: {flex: 1, paddingVertical: spacing.sm},
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
  },
}));
