import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {GradientBackdrop, Header, usePagePadding} from '../components';
import {createStyles} from '../theme';

/** The screen shell for states in which no navigator is mounted. */
export function StandalonePage({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <Header title="Chainring" />
      <View style={styles.page}>
        <GradientBackdrop />
        <ScrollView contentContainerStyle={usePagePadding()}>
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  page: {flex: 1, backgroundColor: colors.background},
}));
