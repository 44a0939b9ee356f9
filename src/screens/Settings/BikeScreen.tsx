import {useField} from 'formik';
import type {ReactElement} from 'react';
import {Card, FormTextField, SegmentedControl, Text} from '../../components';
import {parseDecimal} from '../../utils/numberInput';
import {BikeWeightField} from './userForm/fields';
import {UserFormScreen} from './userForm/UserFormScreen';

const CDA_PRESETS = [
  {label: 'Aero', value: 0.25},
  {label: 'Road', value: 0.32},
  {label: 'Upright', value: 0.45},
];

const CRR_PRESETS = [
  {label: 'Race', value: 0.004},
  {label: 'Road', value: 0.005},
  {label: 'Gravel', value: 0.008},
  {label: 'MTB', value: 0.012},
];

interface PresetControlProps {
  name: 'cda' | 'crr';
  label: string;
  options: {label: string; value: number}[];
}

function PresetControl({name, ...props}: PresetControlProps): ReactElement {
  const [field, , helpers] = useField<string>(name);
  return (
    <SegmentedControl
      {...props}
      value={parseDecimal(field.value)}
      onChange={value => void helpers.setValue(String(value))}
    />
  );
}

export function BikeScreen(): ReactElement {
  return (
    <UserFormScreen title="Bike" fieldNames={['bikeWeight', 'cda', 'crr']}>
      <Card>
        <Text color="textMuted">
          Without a power meter, these turn your speed and the gradient into
          watts. Changes apply to your next ride.
        </Text>
        <BikeWeightField />
      </Card>
      <Card title="Riding position">
        <PresetControl
          name="cda"
          label="Riding position"
          options={CDA_PRESETS}
        />
        <FormTextField
          name="cda"
          label="Air drag (CdA)"
          unit="m²"
          inputMode="decimal"
        />
      </Card>
      <Card title="Tyres">
        <PresetControl name="crr" label="Tyres" options={CRR_PRESETS} />
        <FormTextField
          name="crr"
          label="Rolling resistance (Crr)"
          inputMode="decimal"
        />
      </Card>
    </UserFormScreen>
  );
}
