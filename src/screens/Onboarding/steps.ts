import type {ComponentType} from 'react';
import type {IconName} from '../../components';
import {OnboardingRingSection} from '../Devices/OnboardingRingSection';
import {
  BikeWeightField,
  BirthYearField,
  FtpField,
  HeightField,
  MaxHrField,
  NameField,
  SexField,
  UnitsField,
  WeeklyHoursField,
  WeightField,
} from '../Settings/userForm/fields';
import type {UserFieldName} from '../Settings/userForm/values';

export interface OnboardingStepDefinition {
  routeName: string;
  icon: IconName;
  title: string;
  description: string;
  /** The values that must be valid before the next step opens. */
  fieldNames: UserFieldName[];
  sections: ComponentType[];
}

/** In order. The last step saves the profile. */
export const ONBOARDING_STEPS: OnboardingStepDefinition[] = [
  {
    routeName: 'OnboardingIdentity',
    icon: 'account-outline',
    title: 'About you',
    description: 'Age and sex set your heart-rate zones and energy needs.',
    fieldNames: ['displayName', 'birthYear', 'sex'],
    sections: [NameField, BirthYearField, SexField],
  },
  {
    routeName: 'OnboardingMeasurements',
    icon: 'bike',
    title: 'You and your bike',
    description: 'These let us estimate your power without a power meter.',
    fieldNames: ['weight', 'height', 'heightInches', 'bikeWeight'],
    sections: [UnitsField, WeightField, HeightField, BikeWeightField],
  },
  {
    routeName: 'OnboardingFitness',
    icon: 'lightning-bolt-outline',
    title: 'Your fitness',
    description: 'Skip what you don’t know. You can change it in Settings.',
    fieldNames: ['ftpW', 'maxHr', 'usualWeeklyHours'],
    sections: [FtpField, MaxHrField, WeeklyHoursField],
  },
  {
    routeName: 'OnboardingRing',
    icon: 'weather-night',
    title: 'Got a smart ring?',
    description:
      'A Colmi R09 or another QRing ring adds sleep and readiness. Everything else works without one, and you can pair it later.',
    fieldNames: [],
    sections: [OnboardingRingSection],
  },
];
