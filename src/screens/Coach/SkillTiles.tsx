import {type ReactElement, useEffect, useState} from 'react';
import {Keyboard, ScrollView, useWindowDimensions, View} from 'react-native';
import {Chip, IconDisc, type IconName, Text, Touchable} from '../../components';
import {createStyles, radii, spacing} from '../../theme';

/** Below this height, two rows of tiles would leave too little of the thread. */
const MIN_GRID_WINDOW_HEIGHT = 700;

const SKILLS: {label: string; icon: IconName; text: string}[] = [
  {label: 'Plan a ride', icon: 'map-marker-path', text: 'Plan a ride'},
  {
    label: 'Build a block',
    icon: 'chart-timeline-variant',
    text: 'Build a training block',
  },
  {
    label: 'Fuel a long ride',
    icon: 'bottle-soda-classic-outline',
    text: 'Fuel a long ride',
  },
  {
    label: 'Debrief last ride',
    icon: 'clipboard-text-outline',
    text: 'Debrief my last ride',
  },
];

function useIsKeyboardOpen(): boolean {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsOpen(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isOpen;
}

/** The four skills: a grid, or one scrolling row where height is scarce. */
export function SkillTiles({
  onSelect,
}: {
  onSelect: (text: string) => void;
}): ReactElement {
  const styles = useStyles();
  const {height, fontScale} = useWindowDimensions();
  if (useIsKeyboardOpen() || height / fontScale < MIN_GRID_WINDOW_HEIGHT) {
    return (
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.row}>
        {SKILLS.map(({label, icon, text}) => (
          <Chip
            key={label}
            label={label}
            icon={icon}
            onPress={() => onSelect(text)}
          />
        ))}
      </ScrollView>
    );
  }
  return (
    <View style={[styles.row, styles.grid]}>
      {SKILLS.map(({label, icon, text}) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={() => onSelect(text)}
          style={styles.tile}>
          <IconDisc name={icon} size={36} />
          <Text variant="bodyStrong" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  strip: {flexGrow: 0, flexShrink: 0},
  row: {flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md},
  grid: {flexWrap: 'wrap'},
  tile: {
    flexDirection: 'row',
    flexBasis: '45%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  label: {flex: 1},
}));
