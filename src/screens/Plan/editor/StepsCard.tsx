import {useFormikContext} from 'formik';
import {type ReactElement, useState} from 'react';
import {
  Banner,
  Button,
  Card,
  Chip,
  Column,
  Divider,
  FormTextField,
  Icon,
  IconButton,
  Row,
  Text,
  Touchable,
} from '../../../components';
import type {IntervalKind} from '../../../recording/workout/types';
import {createStyles, sizes} from '../../../theme';
import {StepRow} from '../session/StepList';
import {
  createStepValues,
  parseStep,
  type SessionValues,
  type StepValues,
} from './sessionForm';

const KINDS: {kind: IntervalKind; label: string}[] = [
  {kind: 'warmup', label: 'Warm-up'},
  {kind: 'work', label: 'Work'},
  {kind: 'recovery', label: 'Easy'},
  {kind: 'cooldown', label: 'Cool-down'},
];
const INTERVAL_FIELDS = [
  {name: 'minutes', label: 'Minutes'},
  {name: 'seconds', label: 'Seconds'},
  {name: 'pctFtp', label: '% of FTP'},
];
const NEW_REPEAT = createStepValues({
  count: 4,
  interval: {durationS: 300, targetPctFtp: 100, kind: 'work'},
  rest: {durationS: 180, targetPctFtp: 50, kind: 'recovery'},
});

function createSingleStep(kind: IntervalKind): StepValues {
  const interval = {durationS: 600, targetPctFtp: 55, kind};
  return createStepValues({count: 1, interval, rest: null});
}

function IntervalFields({path, title}: {path: string; title?: string}) {
  const styles = useStyles();
  return (
    <Column gap="xs">
      {title ? <Text variant="bodyStrong">{title}</Text> : null}
      <Row gap="sm" align="flex-start">
        {INTERVAL_FIELDS.map(({name, label}) => (
          <FormTextField
            key={name}
            name={`${path}.${name}`}
            label={label}
            aria-label={title ? `${title}: ${label}` : label}
            inputMode="numeric"
            maxLength={5}
            selectTextOnFocus
            style={styles.flexible}
          />
        ))}
      </Row>
    </Column>
  );
}

function StepFields({step, path}: {step: StepValues; path: string}) {
  const styles = useStyles();
  const {setFieldValue} = useFormikContext();
  if (step.rest) {
    return (
      <>
        <FormTextField
          name={`${path}.count`}
          label="Repeats"
          inputMode="numeric"
          maxLength={2}
          selectTextOnFocus
        />
        <IntervalFields path={`${path}.interval`} title="Work" />
        <IntervalFields path={`${path}.rest`} title="Between" />
      </>
    );
  }
  return (
    <>
      <Row gap="none" style={styles.kinds}>
        {KINDS.map(({kind, label}) => (
          <Chip
            key={kind}
            label={label}
            isSelected={step.kind === kind}
            onPress={() => void setFieldValue(`${path}.kind`, kind)}
          />
        ))}
      </Row>
      <IntervalFields path={`${path}.interval`} />
    </>
  );
}

/** The list of steps. One of them at a time is open for editing. */
export function StepsCard(): ReactElement {
  const styles = useStyles();
  const {values, setFieldValue} = useFormikContext<SessionValues>();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const {steps} = values;

  function setSteps(nextSteps: StepValues[], index: number | null): void {
    void setFieldValue('steps', nextSteps);
    setOpenIndex(index);
  }

  function moveStep(index: number, targetIndex: number): void {
    const nextSteps = [...steps];
    nextSteps.splice(targetIndex, 0, ...nextSteps.splice(index, 1));
    setSteps(nextSteps, targetIndex);
  }

  /** A new step goes before a closing cool-down. */
  function addStep(step: StepValues): void {
    const index = steps.length - Number(steps.at(-1)?.kind === 'cooldown');
    setSteps([...steps.slice(0, index), step, ...steps.slice(index)], index);
  }

  return (
    <Card title="Steps" accessory={steps.length ? 'Tap to edit' : 'Optional'}>
      {steps.map((step, index) => {
        const group = parseStep(step);
        const isOpen = index === openIndex;
        return (
          <Column key={index}>
            <Touchable
              aria-expanded={isOpen}
              onPress={() => setOpenIndex(isOpen ? null : index)}
              style={styles.summary}>
              {group ? (
                <StepRow group={group} />
              ) : (
                <Column isFlexible>
                  <Banner tone="error" message="This step is incomplete." />
                </Column>
              )}
              <Icon
                name={isOpen ? 'chevron-up' : 'chevron-down'}
                color="textMuted"
              />
            </Touchable>
            {isOpen && (
              <>
                <StepFields step={step} path={`steps.${index}`} />
                <Row gap="sm" justify="flex-end">
                  <IconButton
                    icon="arrow-up"
                    label="Move step earlier"
                    isDisabled={index === 0}
                    onPress={() => moveStep(index, index - 1)}
                  />
                  <IconButton
                    icon="arrow-down"
                    label="Move step later"
                    isDisabled={index === steps.length - 1}
                    onPress={() => moveStep(index, index + 1)}
                  />
                  <IconButton
                    icon="trash-can-outline"
                    label="Remove step"
                    variant="destructive"
                    onPress={() =>
                      setSteps(
                        steps.filter((_, stepIndex) => stepIndex !== index),
                        null,
                      )
                    }
                  />
                </Row>
                <Divider />
              </>
            )}
          </Column>
        );
      })}
      <Row gap="sm">
        <Button
          icon="plus"
          label="Step"
          accessibilityLabel="Add step"
          variant="secondary"
          size="small"
          onPress={() =>
            addStep(createSingleStep(steps.length ? 'recovery' : 'warmup'))
          }
          style={styles.flexible}
        />
        <Button
          icon="repeat"
          label="Repeat"
          accessibilityLabel="Add repeat"
          variant="secondary"
          size="small"
          onPress={() => addStep(NEW_REPEAT)}
          style={styles.flexible}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  flexible: {flex: 1},
  kinds: {flexWrap: 'wrap', columnGap: 4},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: sizes.touchTarget,
  },
}));
