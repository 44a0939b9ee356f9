import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, Text, Touchable} from '../../components';
import type {ChatMessage} from '../../services/coachClient';
import {sizes, spacing} from '../../theme';

type Link = NonNullable<ChatMessage['link']>;

const LABELS: Record<Link['screen'], string> = {
  ride: 'View ride',
  recovery: 'View recovery',
  fitness: 'View fitness',
  plan: 'View plan',
  fuel: 'Open Fuel',
  devices: 'Pair a ring',
};

/** Opens the screen that holds the data behind a reply. */
export function MessageLink({link}: {link: Link}): ReactElement {
  const {navigate} = useNavigation();
  const actions: Record<Link['screen'], () => void> = {
    ride: () => link.rideId && navigate('RideSummary', {rideId: link.rideId}),
    recovery: () =>
      navigate('Tabs', {
        screen: 'TodayTab',
        params: {screen: 'Recovery', initial: false},
      }),
    fitness: () => navigate('Fitness'),
    plan: () => navigate('Tabs', {screen: 'PlanTab'}),
    fuel: () => navigate('Tabs', {screen: 'FuelTab'}),
    devices: () => navigate('Devices'),
  };
  return (
    <Touchable
      role="link"
      aria-label={LABELS[link.screen]}
      onPress={actions[link.screen]}
      style={styles.link}>
      <Text variant="bodyStrong" color="primary">
        {LABELS[link.screen]}
      </Text>
      <Icon name="chevron-right" size={18} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
});
