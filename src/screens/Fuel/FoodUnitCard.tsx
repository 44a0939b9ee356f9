import type {ReactElement} from 'react';
import {Card, SegmentedControl} from '../../components';
import {useChangePreferences, usePreferences} from '../../hooks/usePreferences';

const OPTIONS = [
  {value: 'g', label: 'Grams'},
  {value: 'oz', label: 'Ounces'},
] as const;

export function FoodUnitCard(): ReactElement {
  const {foodUnit} = usePreferences();
  const changePreferences = useChangePreferences();
  return (
    <Card title="Food">
      <SegmentedControl
        label="Food unit"
        options={OPTIONS}
        value={foodUnit}
        onChange={value => changePreferences({foodUnit: value})}
      />
    </Card>
  );
}
