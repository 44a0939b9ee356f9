import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useContext, useState} from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  type RefreshControlProps,
  ScrollView,
  View,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, spacing, useTheme} from '../theme';
import {GradientBackdrop} from './GradientBackdrop';
import {Header, HEADER_OVERLAP} from './Header';

/** The home bar's height, or 0 where the tab bar already covers it. */
export function useBottomInset(): number {
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return isAboveTabBar ? 0 : insets.bottom;
}

/** The page margins, for the `contentContainerStyle` of a list in a `ScreenLayout`. */
export function usePagePadding(): ViewStyle {
  return {
    paddingHorizontal: spacing.md,
    paddingTop: HEADER_OVERLAP + spacing.md,
    paddingBottom: useBottomInset() + spacing.lg,
  };
}

/** Pull to refresh. The spinner shows until the promise from `onRefresh` settles. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.onHeaderMuted}
      progressViewOffset={HEADER_OVERLAP}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}

interface ScreenLayoutProps {
  title: string;
  actions?: ReactNode;
  /** False on the first screen of a tab. */
  hasBackButton?: boolean;
  /** Replaces the back button's `navigation.goBack()`. */
  onBack?: () => void;
  /** Pages with the gradient start with a card or a `RingHero`, never with bare text. */
  hasGradient?: boolean;
  /** False gives `children` the whole unpadded page, for a list (see `usePagePadding`) or a map. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** Stays below the page and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The shell of every screen: header, gradient, scrolling page and keyboard avoidance. */
export function ScreenLayout({
  title,
  actions,
  hasBackButton = true,
  onBack,
  hasGradient = true,
  isScrollable = true,
  onRefresh,
  footer,
  children,
}: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const pagePadding = usePagePadding();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header
        title={title}
        actions={actions}
        onBack={hasBackButton ? (onBack ?? navigation.goBack) : undefined}
      />
      <View style={styles.page}>
        {hasGradient && <GradientBackdrop />}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, pagePadding]}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {footer ? (
        <View
          style={[
            styles.footer,
            {paddingBottom: Math.max(bottomInset, spacing.md)},
          ]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  page: {flex: 1},
  content: {gap: spacing.md},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
  },
}));
