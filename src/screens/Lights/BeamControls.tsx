import Slider from '@react-native-community/slider';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Card,
  Icon,
  IconButton,
  type IconName,
  Row,
  Text,
  Touchable,
} from '../../components';
import {FLARE_LEVELS} from '../../devices/lights/flare';
import {MIN_BRIGHTNESS_PCT} from '../../devices/lights/igpsport/driver';
import type {
  LightMode,
  LightModel,
  LightSetting,
} from '../../devices/lights/lightTypes';
import {createStyles, radii, sizes, spacing, useTheme} from '../../theme';
import {describeMode} from './lightText';

const STEP_PCT = 5;
const INITIAL_BRIGHTNESS_PCT = 50;

const FLARE_ICONS: Record<(typeof FLARE_LEVELS)[number]['name'], IconName> = {
  'Night steady': 'lightbulb-night-outline',
  'Day steady': 'lightbulb-on-outline',
  'Night flash': 'weather-night',
  'All-day flash': 'battery-clock-outline',
  'Day flash': 'white-balance-sunny',
};

interface BeamControlsProps {
  model: LightModel;
  modes: LightMode[];
  setting: LightSetting | null;
  /** Called while the slider moves. */
  onPreview: (setting: LightSetting) => void;
  onChange: (setting: LightSetting) => void;
}

interface ModeOption {
  label: string;
  icon: IconName;
  setting: LightSetting;
  isSelected: boolean;
}

function listOptions({model, modes, setting}: BeamControlsProps): ModeOption[] {
  if (model === 'modelB') {
    return FLARE_LEVELS.map(({name, mode, brightnessPct}) => ({
      label: name,
      icon: FLARE_ICONS[name],
      setting: {mode, brightnessPct},
      isSelected:
        setting?.mode === mode && setting.brightnessPct === brightnessPct,
    }));
  }
  const dimmedPct = setting?.brightnessPct ?? INITIAL_BRIGHTNESS_PCT;
  return modes.map(mode => ({
    ...describeMode(mode),
    setting: {
      mode,
      brightnessPct: mode === 'steady' || mode === 'flash' ? dimmedPct : null,
    },
    isSelected: setting?.mode === mode,
  }));
}

function ModeTile({
  option,
  onPress,
}: {
  option: ModeOption;
  onPress: () => void;
}): ReactElement {
  const tileStyles = useTileStyles();
  const {label, icon, isSelected} = option;
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[tileStyles.tile, isSelected && tileStyles.selectedTile]}>
      <Icon name={icon} color={color} />
      <Text variant="captionStrong" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface BrightnessSliderProps {
  valuePct: number;
  onPreview: (valuePct: number) => void;
  onChange: (valuePct: number) => void;
}

function BrightnessSlider({
  valuePct,
  onPreview,
  onChange,
}: BrightnessSliderProps): ReactElement {
  const {colors} = useTheme();
  return (
    <>
      <Row justify="space-between">
        <Text variant="bodyStrong">Brightness</Text>
        <Text variant="heading">{`${valuePct}%`}</Text>
      </Row>
      <Row gap="sm">
        <IconButton
          icon="minus"
          label="Dimmer"
          isDisabled={valuePct <= MIN_BRIGHTNESS_PCT}
          onPress={() =>
            onChange(Math.max(MIN_BRIGHTNESS_PCT, valuePct - STEP_PCT))
          }
        />
        <Slider
          accessibilityLabel="Brightness"
          aria-valuetext={`${valuePct}%`}
          value={valuePct}
          minimumValue={MIN_BRIGHTNESS_PCT}
          maximumValue={100}
          step={1}
          onValueChange={onPreview}
          onSlidingComplete={onChange}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <IconButton
          icon="plus"
          label="Brighter"
          isDisabled={valuePct >= 100}
          onPress={() => onChange(Math.min(100, valuePct + STEP_PCT))}
        />
      </Row>
    </>
  );
}

/** Model A has four fixed modes and two that dim; model B has five fixed levels. */
export function BeamControls(props: BeamControlsProps): ReactElement {
  const {model, setting, onPreview, onChange} = props;
  return (
    <Card title="Mode">
      <Row
        role="radiogroup"
        aria-label="Mode"
        gap="sm"
        align="stretch"
        style={styles.grid}>
        {listOptions(props).map(option => (
          <ModeTile
            key={option.label}
            option={option}
            onPress={() => onChange(option.setting)}
          />
        ))}
      </Row>
      {model === 'modelA' && setting?.brightnessPct ? (
        <BrightnessSlider
          valuePct={setting.brightnessPct}
          onPreview={brightnessPct => onPreview({...setting, brightnessPct})}
          onChange={brightnessPct => onChange({...setting, brightnessPct})}
        />
      ) : null}
      <Text variant="caption" color="textMuted">
        {model === 'modelA'
          ? 'Steady and Flash dim from 5 to 100%, and overwrite the light’s own custom mode. Choosing a mode turns off its ambient-light sensor.'
          : 'Each mode has its own brightness. This light can’t be dimmed in between.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {flexWrap: 'wrap'},
  slider: {flex: 1, height: sizes.touchTarget},
});

const useTileStyles = createStyles(({colors}) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  selectedTile: {backgroundColor: colors.primary},
}));
