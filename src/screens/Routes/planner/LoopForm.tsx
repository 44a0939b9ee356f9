import {type ReactElement, useState} from 'react';
import {
  Banner,
  Button,
  SegmentedControl,
  Stepper,
  Text,
} from '../../../components';
import {useUnits} from '../../../hooks/useUnits';
import type {LatLon} from '../../../platform/map';
import {
  type RouteDraft,
  type RoutePreference,
  usePlanLoop,
} from '../../../services/routes.api';
import {formatDuration} from '../../../utils/format';
import {convertToStored, getDisplayUnit} from '../../../utils/units';
import {getRouteErrorText} from '../routeText';

const TARGET_OPTIONS = [
  {value: 'distance', label: 'Distance'},
  {value: 'duration', label: 'Time'},
] as const;
/** In the rider's unit of distance, and in minutes. */
const TARGET_STEPS = {
  distance: [5, 10, 15, 20, 25, 30, 35, 40, 50, 60, 70, 80, 100, 120, 150],
  duration: [
    15, 30, 45, 60, 75, 90, 120, 150, 180, 210, 240, 300, 360, 420, 480,
  ],
};

export interface LoopTarget {
  kind: keyof typeof TARGET_STEPS;
  stepIndex: number;
}

export const DEFAULT_LOOP_TARGET: LoopTarget = {kind: 'distance', stepIndex: 3};

interface LoopFormProps {
  start: LatLon;
  startDescription: string;
  preference: RoutePreference;
  initialTarget: LoopTarget;
  onFound: (loop: RouteDraft, target: LoopTarget) => void;
}

export function LoopForm({
  start,
  startDescription,
  preference,
  initialTarget,
  onFound,
}: LoopFormProps): ReactElement {
  const units = useUnits();
  const planLoop = usePlanLoop();
  const [target, setTarget] = useState(initialTarget);
  const {kind, stepIndex} = target;
  const amount = TARGET_STEPS[kind][stepIndex] ?? 0;

  function findLoop(): void {
    const length =
      kind === 'distance'
        ? {distanceM: convertToStored(amount, 'distance', units)}
        : {durationS: amount * 60};
    planLoop.mutate(
      {start, preference, seed: Date.now(), ...length},
      {onSuccess: loop => onFound(loop, target)},
    );
  }

  return (
    <>
      <SegmentedControl
        label="Set the loop by"
        options={TARGET_OPTIONS}
        value={kind}
        onChange={value => setTarget({kind: value, stepIndex})}
      />
      <Stepper
        variant="display"
        value={
          kind === 'distance'
            ? `${amount} ${getDisplayUnit('distance', units).symbol}`
            : formatDuration(amount * 60)
        }
        decreaseLabel="Shorter"
        increaseLabel="Longer"
        isAtMin={stepIndex === 0}
        isAtMax={stepIndex === TARGET_STEPS[kind].length - 1}
        onStep={direction =>
          setTarget({kind, stepIndex: stepIndex + direction})
        }
      />
      <Text color="textMuted" align="center">
        A round trip from {startDescription}. Ask again for a different one.
      </Text>
      {planLoop.error && (
        <Banner
          tone="error"
          message={getRouteErrorText(planLoop.error, units)}
        />
      )}
      <Button
        label="Find a loop"
        isLoading={planLoop.isPending}
        onPress={findLoop}
      />
    </>
  );
}
