import type {ReactElement} from 'react';
import {Card} from '../../components';
import {
  BirthYearField,
  HeightField,
  MaxHrField,
  NameField,
  SexField,
  WeeklyHoursField,
  WeightField,
} from './userForm/fields';
import {UserFormScreen} from './userForm/UserFormScreen';

export function ProfileScreen(): ReactElement {
  return (
    <UserFormScreen
      title="Profile"
      fieldNames={[
        'displayName',
        'birthYear',
        'sex',
        'weight',
        'height',
        'maxHr',
        'usualWeeklyHours',
      ]}>
      <Card title="About you">
        <NameField />
        <BirthYearField />
        <SexField />
      </Card>
      <Card title="Body" accessory="Past rides keep their weight">
        <WeightField />
        <HeightField />
      </Card>
      <Card title="Training">
        <MaxHrField />
        <WeeklyHoursField />
      </Card>
    </UserFormScreen>
  );
}
