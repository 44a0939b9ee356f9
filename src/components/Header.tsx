import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsOnline} from '../hooks/useIsOnline';
import {createStyles, radii, spacing} from '../theme';
import {IconButton} from './Button';
import {Icon} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';

/** How far the page reaches under the header's rounded corners. */
export const HEADER_OVERLAP = radii.card;

/** The near-black bar with its rim, for a screen that needs its own header content. */
export function HeaderBar({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.rim}>
      <View style={[styles.bar, {paddingTop: insets.top}]}>{children}</View>
    </View>
  );
}

interface HeaderProps {
  title: string;
  onBack?: () => void;
  /** `IconButton`s or `Button`s with the `header` variant. */
  actions?: ReactNode;
}

export function Header({title, onBack, actions}: HeaderProps): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  return (
    <HeaderBar>
      <Row gap="none" style={styles.row}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            label="Back"
            variant="header"
            onPress={onBack}
          />
        )}
        <Text
          role="heading"
          variant="title"
          color="onHeader"
          testID="screen-title"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.75}
          maxFontSizeMultiplier={1.3}
          style={[styles.title, !onBack && styles.leadingTitle]}>
          {title}
        </Text>
        {actions}
      </Row>
      {!isOnline && (
        <Row gap="sm" style={styles.offlineNotice}>
          <Icon name="cloud-off-outline" size={16} color="onHeaderMuted" />
          <Text
            variant="caption"
            color="onHeaderMuted"
            maxFontSizeMultiplier={1.1}
            style={styles.title}>
            Offline · showing what’s on your phone
          </Text>
        </Row>
      )}
    </HeaderBar>
  );
}

const bottomCorners = {
  borderBottomLeftRadius: radii.card,
  borderBottomRightRadius: radii.card,
};

const useStyles = createStyles(({colors}) => ({
  rim: {
    ...bottomCorners,
    zIndex: 2,
    marginBottom: -HEADER_OVERLAP,
    paddingBottom: 3,
    backgroundColor: colors.headerRim,
  },
  bar: {...bottomCorners, backgroundColor: colors.header},
  row: {minHeight: 52, paddingHorizontal: spacing.sm},
  title: {flex: 1},
  offlineNotice: {
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingBottom: spacing.sm,
  },
  leadingTitle: {paddingLeft: spacing.md},
}));
