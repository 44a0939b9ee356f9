import type {ReactElement} from 'react';
import {Divider, ListRow, Sheet, Text} from '../../components';
import {useUnits} from '../../hooks/useUnits';
import type {FuelTarget} from '../../services/fuel.api';
import {formatNumber} from '../../utils/format';
import {convertToDisplay, getDisplayUnit} from '../../utils/units';

interface TargetSheetProps {
  isVisible: boolean;
  target: FuelTarget;
  onClose: () => void;
}

function Amount({value, unit}: {value: number; unit: string}): ReactElement {
  return <Text variant="heading">{`${formatNumber(value)} ${unit}`}</Text>;
}

export function TargetSheet({
  isVisible,
  target,
  onClose,
}: TargetSheetProps): ReactElement {
  const units = useUnits();
  const tss = target.completedTss + target.plannedTss;

  function formatPerWeight(grams: number): string {
    const weight = convertToDisplay(target.weightKg, 'weight', units);
    return `${formatNumber(grams / weight, 1)} g per ${getDisplayUnit('weight', units).symbol}`;
  }

  return (
    <Sheet isVisible={isVisible} title="Why this target?" onClose={onClose}>
      <ListRow
        icon="human-handsdown"
        title="Daily life"
        subtitle="From your weight, height, age and sex"
        accessory={<Amount value={target.baseKcal} unit="kcal" />}
      />
      <ListRow
        icon="bike"
        title="Riding done"
        subtitle={
          target.completedKj > 0
            ? 'Each kJ at the pedals costs about 1 kcal'
            : 'No rides on this day'
        }
        accessory={<Amount value={target.completedKj} unit="kcal" />}
      />
      <ListRow
        icon="calendar-blank-outline"
        title="Riding planned"
        subtitle={
          target.plannedKj > 0
            ? 'Until you’ve ridden it'
            : 'Nothing left in the plan'
        }
        accessory={<Amount value={target.plannedKj} unit="kcal" />}
      />
      <Divider />
      <ListRow
        title="Energy"
        subtitle="A target to reach, not a limit"
        accessory={<Amount value={target.kcal} unit="kcal" />}
      />
      <ListRow
        title="Carbs"
        subtitle={`${formatPerWeight(target.carbG)} for ${tss > 0 ? `a training load of ${tss} TSS` : 'a rest day'}`}
        accessory={<Amount value={target.carbG} unit="g" />}
      />
      <ListRow
        title="Protein"
        subtitle={`${formatPerWeight(target.proteinG)}, every day`}
        accessory={<Amount value={target.proteinG} unit="g" />}
      />
      <ListRow
        title="Fat"
        subtitle="The remaining energy, with a healthy minimum"
        accessory={<Amount value={target.fatG} unit="g" />}
      />
    </Sheet>
  );
}
