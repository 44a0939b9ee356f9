import {type ReactElement, useState} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {Text} from '../../components';
import {useAppSelector} from '../../core/hooks';
import {useUnits} from '../../hooks/useUnits';
import {usePlatform} from '../../platform/PlatformContext';
import {darkColors, fonts} from '../../theme';
import {MISSING_VALUE} from '../../utils/format';
import {useRecorder} from '../Recorder/useRecorder';
import {type FieldInputs, type FieldName, FIELDS} from './fields';

const LABEL_HEIGHT = 24;
/** Below this height, digits are too small for a handlebar, so the last rows give way to the cues. */
const MIN_ROW_HEIGHT = 60;
const MAIN_ROW_FLEX = 1.7;
const LINE_HEIGHT_EM = 1.2;
/** Digits have no descenders, so the label moves up by this much. */
const DESCENT_EM = 0.14;
/** The widest digit of Poppins SemiBold, and the width of its punctuation. */
const DIGIT_WIDTH_EM = 0.68;
const SEPARATOR_WIDTH_EM = 0.3;
/** Shorter values keep this size, so that the digits do not jump from 99 to 100. */
const MIN_VALUE_WIDTH_EM = 2.6;

function fitFontSize(
  value: string,
  {width, height}: {width: number; height: number},
): number {
  const digitCount = value.replace(/\D/g, '').length;
  const widthEm =
    digitCount * DIGIT_WIDTH_EM +
    (value.length - digitCount + 1) * SEPARATOR_WIDTH_EM;
  const fontSize = Math.min(
    width / Math.max(widthEm, MIN_VALUE_WIDTH_EM),
    (height - LABEL_HEIGHT) / LINE_HEIGHT_EM,
  );
  return Math.max(1, Math.floor(fontSize));
}

interface FieldCellProps {
  name: FieldName;
  inputs: FieldInputs;
  style?: StyleProp<ViewStyle>;
}

function FieldCell({name, inputs, style}: FieldCellProps): ReactElement {
  const [size, setSize] = useState({width: 0, height: 0});
  const {label, getQuantity} = FIELDS[name];
  const {value, unit} = getQuantity(inputs);
  const fontSize = fitFontSize(value, size);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value} ${unit}`.trim()}
      onLayout={({nativeEvent}) => setSize(nativeEvent.layout)}
      style={[styles.cell, style]}>
      <Text
        color={value === MISSING_VALUE ? 'onHeaderMuted' : 'onHeader'}
        numberOfLines={1}
        allowFontScaling={false}
        style={[
          value !== MISSING_VALUE && styles.value,
          {
            fontSize,
            lineHeight: fontSize * LINE_HEIGHT_EM,
            marginBottom: -fontSize * DESCENT_EM,
          },
        ]}>
        {value}
      </Text>
      <Text
        variant="bodyStrong"
        color="onHeaderMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}>
        {unit ? `${label} · ${unit}` : label}
      </Text>
    </View>
  );
}

/** The chosen fields, as large as the space allows: the first on its own, the rest in pairs. */
export function FieldGrid(): ReactElement {
  const [mainName = 'speed', ...otherNames] = useAppSelector(
    state => state.rideMode.fieldNames,
  );
  const {ride, sensors} = useRecorder(snapshot => snapshot);
  const inputs = {
    ride,
    sensors,
    units: useUnits(),
    nowMs: usePlatform().clock.getTimeMs(),
  };
  const [height, setHeight] = useState(Infinity);
  const maxRowCount = Math.max(
    0,
    Math.floor(height / MIN_ROW_HEIGHT - MAIN_ROW_FLEX),
  );
  const rows = Array.from(
    {length: Math.min(maxRowCount, Math.ceil(otherNames.length / 2))},
    (_, index) => otherNames.slice(2 * index, 2 * index + 2),
  );
  return (
    <View
      style={styles.grid}
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}>
      <FieldCell name={mainName} inputs={inputs} style={styles.mainCell} />
      {rows.map(names => (
        <View key={names[0]} style={styles.row}>
          {names.map((name, index) => (
            <FieldCell
              key={name}
              name={name}
              inputs={inputs}
              style={index > 0 && styles.rightCell}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flex: 1},
  row: {
    flex: 1,
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: darkColors.border,
  },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  mainCell: {flex: MAIN_ROW_FLEX},
  rightCell: {borderLeftWidth: 1, borderColor: darkColors.border},
  value: {fontFamily: fonts.semiBold},
});
