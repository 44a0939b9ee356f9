import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Column, Divider} from '../../../components';
import {Legend} from '../../../components/charts';
import type {Macros} from '../../../services/macros';
import {radii} from '../../../theme';
import {formatNumber} from '../../../utils/format';
import {MACRONUTRIENTS} from '../nutrients';

const KCAL_PER_FAT_G = 9;
const KCAL_PER_CARB_OR_PROTEIN_G = 4;

/** Each macronutrient's share of the energy. */
export function MacroSplit({macros}: {macros: Macros}): ReactElement {
  const parts = MACRONUTRIENTS.map(({key, label, color}) => ({
    label,
    color,
    kcal:
      macros[key] *
      (key === 'fatG' ? KCAL_PER_FAT_G : KCAL_PER_CARB_OR_PROTEIN_G),
  })).filter(part => part.kcal > 0);
  const totalKcal = parts.reduce((total, part) => total + part.kcal, 0);
  if (totalKcal === 0) {
    return <Divider />;
  }
  return (
    <Column gap="xs">
      <View style={styles.bar}>
        {parts.map(({label, color, kcal}) => (
          <View
            key={label}
            style={[styles.part, {flexGrow: kcal, backgroundColor: color}]}
          />
        ))}
      </View>
      <Legend
        items={parts.map(({label, color, kcal}) => ({
          color,
          label: `${label} ${formatNumber((100 * kcal) / totalKcal)}%`,
        }))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 2, height: 8},
  part: {borderRadius: radii.pill},
});
