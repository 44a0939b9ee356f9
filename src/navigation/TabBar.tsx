import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, type IconName, Text, Touchable} from '../components';
import {createStyles, radii, spacing} from '../theme';
import type {TabParams} from './types';

const TABS: Record<keyof TabParams, {label: string; icon: IconName}> = {
  TodayTab: {label: 'Today', icon: 'circle-double'},
  RidesTab: {label: 'Rides', icon: 'bike'},
  PlanTab: {label: 'Plan', icon: 'calendar-blank-outline'},
  FuelTab: {label: 'Fuel', icon: 'food-apple-outline'},
  CoachTab: {label: 'Coach', icon: 'message-text-outline'},
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.sm)},
      ]}>
      {state.routes.map((route, index) => {
        const {label, icon} = TABS[route.name as keyof TabParams];
        const isSelected = state.index === index;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => {
              // The tab's stack listens for this event and pops to its first screen.
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(route.name);
            }}>
            <View style={[styles.disc, isSelected && styles.selectedDisc]}>
              <Icon name={icon} color={color} />
            </View>
            <Text
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: '0 -4px 16px rgba(0, 0, 0, 0.1)',
  },
  tab: {flex: 1, alignItems: 'center', gap: 2},
  disc: {
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
  },
  selectedDisc: {backgroundColor: colors.primaryMuted},
}));
