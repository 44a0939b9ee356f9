import {useFormikContext} from 'formik';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {
  Banner,
  Button,
  Card,
  Column,
  ConfirmSheet,
  IconDisc,
  Row,
  ScreenLayout,
  Text,
} from '../../components';
import {useAppServices} from '../../core/AppServicesContext';
import {getErrorText} from '../../services/apiError';
import {createStyles, radii, spacing} from '../../theme';
import type {UserFormValues} from '../Settings/userForm/values';
import {ONBOARDING_STEPS, type OnboardingStepDefinition} from './steps';

interface OnboardingStepProps {
  step: OnboardingStepDefinition;
  stepIndex: number;
  email: string;
  isSaving: boolean;
  saveError: Error | null;
  onNavigate: (routeName: string) => void;
}

function StepProgress({stepIndex}: {stepIndex: number}): ReactElement {
  const styles = useStyles();
  const label = `Step ${stepIndex + 1} of ${ONBOARDING_STEPS.length}`;
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      gap="sm"
      style={styles.progress}>
      {ONBOARDING_STEPS.map(({routeName}, index) => (
        <View
          key={routeName}
          style={[styles.segment, index > stepIndex && styles.futureSegment]}
        />
      ))}
      <Text variant="captionStrong" color="onHeader">
        {label}
      </Text>
    </Row>
  );
}

export function OnboardingStep({
  step,
  stepIndex,
  email,
  isSaving,
  saveError,
  onNavigate,
}: OnboardingStepProps): ReactElement {
  const styles = useStyles();
  const {session} = useAppServices();
  const form = useFormikContext<UserFormValues>();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const nextStep = ONBOARDING_STEPS[stepIndex + 1];

  async function openStep(routeName: string) {
    const errors = await form.validateForm();
    step.fieldNames.forEach(name => form.setFieldTouched(name, true, false));
    if (step.fieldNames.every(name => errors[name] === undefined)) {
      onNavigate(routeName);
    }
  }

  return (
    <ScreenLayout
      title="Set up Chainring"
      onBack={stepIndex === 0 ? () => setIsConfirmingSignOut(true) : undefined}
      footer={
        nextStep ? (
          <Button
            label="Continue"
            onPress={() => openStep(nextStep.routeName)}
          />
        ) : (
          <>
            {saveError && (
              <Banner tone="error" message={getErrorText(saveError)} />
            )}
            <Button
              label="Finish"
              isLoading={isSaving}
              onPress={form.submitForm}
            />
          </>
        )
      }>
      <StepProgress stepIndex={stepIndex} />
      <Card style={styles.card}>
        <Column gap="sm">
          <Row>
            <IconDisc name={step.icon} />
            <Text role="heading" variant="figure" style={styles.title}>
              {step.title}
            </Text>
          </Row>
          <Text color="textMuted">{step.description}</Text>
        </Column>
        {step.sections.map((Section, index) => (
          <Section key={index} />
        ))}
      </Card>
      <ConfirmSheet
        isVisible={isConfirmingSignOut}
        title="Use a different email?"
        message={`You’re signed in as ${email}. What you’ve entered here won’t be kept.`}
        confirmLabel="Sign out"
        cancelLabel="Keep going"
        onConfirm={session.signOut}
        onCancel={() => setIsConfirmingSignOut(false)}
      />
    </ScreenLayout>
  );
}

const useStyles = createStyles(({colors}) => ({
  progress: {padding: spacing.sm},
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.onHeader,
  },
  futureSegment: {opacity: 0.3},
  card: {gap: spacing.lg, paddingBottom: spacing.xl},
  title: {flex: 1},
}));
