import {type ReactElement, type ReactNode, useState} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Column, Row, Text} from '../../components';
import {createStyles, radii, spacing} from '../../theme';
import {BrandBackdrop, BrandMark} from './BrandBackdrop';

const MIN_FULL_HERO_HEIGHT = 280;
const COMPACT_HERO_HEIGHT = 96;

interface SignInLayoutProps {
  title: string;
  description: ReactNode;
  children: ReactNode;
}

/** The brand above a form. The brand shrinks to one line where the keyboard needs the space. */
export function SignInLayout({
  title,
  description,
  children,
}: SignInLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isCompact, setIsCompact] = useState(false);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        style={[styles.hero, {minHeight: insets.top + COMPACT_HERO_HEIGHT}]}
        onLayout={({nativeEvent: {layout}}) =>
          setIsCompact(layout.height - insets.top < MIN_FULL_HERO_HEIGHT)
        }>
        <BrandBackdrop />
        <Column
          isFlexible
          align="center"
          justify="center"
          gap="xs"
          style={{paddingTop: insets.top}}>
          {isCompact ? (
            <Row gap="sm">
              <BrandMark size={36} />
              <Text variant="figure" color="onHeader">
                Chainring
              </Text>
            </Row>
          ) : (
            <>
              <BrandMark size={88} />
              <Text variant="display" color="onHeader">
                Chainring
              </Text>
              <Text color="onHeader" align="center">
                Ride, recover and get faster.
              </Text>
            </>
          )}
        </Column>
        <View style={styles.landscapeSpacer} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.panel}
        contentContainerStyle={[
          styles.form,
          {paddingBottom: insets.bottom + spacing.lg},
        ]}>
        <Column gap="xs">
          <Text role="heading" variant="figure">
            {title}
          </Text>
          <Text color="textMuted">{description}</Text>
        </Column>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.surface},
  hero: {flex: 1},
  landscapeSpacer: {flex: 0.35},
  panel: {
    flexGrow: 0,
    marginTop: -radii.card,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  form: {gap: spacing.lg, padding: spacing.xl},
}));
