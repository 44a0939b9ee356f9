import {useField, useFormikContext} from 'formik';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {
  Column,
  FormTextField,
  Row,
  SegmentedControl,
  Text,
} from '../../../components';
import {spacing} from '../../../theme';
import {formatDecimalInput, parseDecimal} from '../../../utils/numberInput';
import {getDisplayUnit} from '../../../utils/units';
import {estimateFtpW, estimateMaxHr} from './estimates';
import {MAX_NAME_LENGTH} from './schema';
import {convertFormValues, parseWeightKg, type UserFormValues} from './values';

const SEX_OPTIONS = [
  {value: 'female', label: 'Female'},
  {value: 'male', label: 'Male'},
  {value: 'other', label: 'Other'},
] as const;

const UNIT_OPTIONS = [
  {value: 'metric', label: 'Metric'},
  {value: 'imperial', label: 'Imperial'},
] as const;

const useUserForm = () => useFormikContext<UserFormValues>();

/** A caption above and an error below controls that have neither of their own. */
function FieldGroup(props: {
  label?: string;
  error?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="xs">
      {props.label ? (
        <Text variant="captionStrong" color="textMuted" style={styles.caption}>
          {props.label}
        </Text>
      ) : null}
      {props.children}
      {props.error ? (
        <Text
          role="alert"
          variant="caption"
          color="error"
          style={styles.caption}>
          {props.error}
        </Text>
      ) : null}
    </Column>
  );
}

export function NameField(): ReactElement {
  return (
    <FormTextField
      name="displayName"
      label="Name"
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      maxLength={MAX_NAME_LENGTH}
    />
  );
}

export function BirthYearField(): ReactElement {
  return (
    <FormTextField
      name="birthYear"
      label="Birth year"
      placeholder="YYYY"
      inputMode="numeric"
      maxLength={4}
    />
  );
}

export function SexField(): ReactElement {
  const [field, meta, helpers] = useField<UserFormValues['sex']>('sex');
  return (
    <FieldGroup label="Sex" error={meta.touched ? meta.error : undefined}>
      <SegmentedControl
        label="Sex"
        options={SEX_OPTIONS}
        value={field.value}
        onChange={sex => void helpers.setValue(sex)}
      />
    </FieldGroup>
  );
}

export function UnitsField(): ReactElement {
  const {values, setValues} = useUserForm();
  return (
    <FieldGroup label="Units">
      <SegmentedControl
        label="Units"
        options={UNIT_OPTIONS}
        value={values.units}
        onChange={units => void setValues(convertFormValues(values, units))}
      />
    </FieldGroup>
  );
}

export function WeightField(): ReactElement {
  const {symbol} = getDisplayUnit('weight', useUserForm().values.units);
  return (
    <FormTextField
      name="weight"
      label="Weight"
      unit={symbol}
      inputMode="decimal"
    />
  );
}

export function HeightField(): ReactElement {
  const {values, errors, touched} = useUserForm();
  if (values.units === 'metric') {
    return (
      <FormTextField
        name="height"
        label="Height"
        unit="cm"
        inputMode="decimal"
      />
    );
  }
  // The error concerns the sum, so it waits until the inches were also visited.
  return (
    <FieldGroup
      label="Height"
      error={touched.heightInches ? errors.height : undefined}>
      <Row>
        <FormTextField
          name="height"
          label="Height in feet"
          isLabelHidden
          unit="ft"
          inputMode="numeric"
          error={undefined}
          style={styles.half}
        />
        <FormTextField
          name="heightInches"
          label="Height in inches"
          isLabelHidden
          unit="in"
          inputMode="decimal"
          style={styles.half}
        />
      </Row>
    </FieldGroup>
  );
}

export function FtpField(): ReactElement {
  const {weight, units} = useUserForm().values;
  return (
    <FormTextField
      name="ftpW"
      label="FTP (optional)"
      unit="W"
      inputMode="numeric"
      placeholder={formatDecimalInput(
        estimateFtpW(parseWeightKg(weight, units)),
      )}
      hint="The power you can hold for an hour. Leave it empty to start from your weight."
    />
  );
}

export function MaxHrField(): ReactElement {
  const {birthYear} = useUserForm().values;
  return (
    <FormTextField
      name="maxHr"
      label="Max heart rate (optional)"
      unit="bpm"
      inputMode="numeric"
      placeholder={formatDecimalInput(estimateMaxHr(parseDecimal(birthYear)))}
      hint="Leave it empty to estimate it from your age."
    />
  );
}

export function WeeklyHoursField(): ReactElement {
  return (
    <FormTextField
      name="usualWeeklyHours"
      label="Usual weekly riding (optional)"
      unit="hours"
      inputMode="decimal"
      hint="Sets your starting fitness until your rides take over."
    />
  );
}

export function BikeWeightField(): ReactElement {
  const {symbol} = getDisplayUnit('weight', useUserForm().values.units);
  return (
    <FormTextField
      name="bikeWeight"
      label="Bike weight"
      unit={symbol}
      inputMode="decimal"
      hint="Ready to ride, with bottles and bags."
    />
  );
}

const styles = StyleSheet.create({
  caption: {paddingHorizontal: spacing.xs},
  half: {flex: 1},
});
