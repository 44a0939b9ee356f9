import {Formik} from 'formik';
import type {ReactElement} from 'react';
import {number, object} from 'yup';
import {Button, Chip, ChipGroup, FormTextField, Sheet} from '../../components';
import {useAppServices} from '../../core/AppServicesContext';
import {useUserDevices} from './useDevices';

const TYRE_CIRCUMFERENCES_MM = {
  '700 × 25': '2105',
  '700 × 28': '2136',
  '700 × 32': '2155',
  '700 × 40': '2200',
  '29 × 2.3': '2326',
};
const RANGE_MESSAGE = 'Enter a length between 900 and 2,500 mm.';

const schema = object({
  circumferenceMm: number()
    .typeError(RANGE_MESSAGE)
    .required(RANGE_MESSAGE)
    .min(900, RANGE_MESSAGE)
    .max(2500, RANGE_MESSAGE),
});

export function WheelSheet({onClose}: {onClose: () => void}): ReactElement {
  const {sensors} = useAppServices().devices;
  const {wheelCircumferenceMm} = useUserDevices();
  return (
    <Sheet isVisible title="Wheel size" onClose={onClose}>
      <Formik
        initialValues={{circumferenceMm: String(wheelCircumferenceMm)}}
        validationSchema={schema}
        onSubmit={values => {
          sensors.setWheelCircumferenceMm(schema.cast(values).circumferenceMm);
          onClose();
        }}>
        {({values, setValues, submitForm}) => (
          <>
            <ChipGroup>
              {Object.entries(TYRE_CIRCUMFERENCES_MM).map(
                ([tyre, circumferenceMm]) => (
                  <Chip
                    key={tyre}
                    label={tyre}
                    isSelected={values.circumferenceMm === circumferenceMm}
                    onPress={() => setValues({circumferenceMm})}
                  />
                ),
              )}
            </ChipGroup>
            <FormTextField
              name="circumferenceMm"
              label="Circumference"
              unit="mm"
              hint="How far the bike rolls in one turn of the wheel."
              keyboardType="number-pad"
            />
            <Button label="Save" onPress={submitForm} />
          </>
        )}
      </Formik>
    </Sheet>
  );
}
