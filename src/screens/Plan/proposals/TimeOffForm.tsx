import {addDays} from 'date-fns';
import {type ReactElement, useState} from 'react';
import {Banner, Button, SegmentedControl, Text} from '../../../components';
import {useToday} from '../../../hooks/useToday';
import type {Schemas} from '../../../services/apiClient';
import {getErrorText} from '../../../services/apiError';
import {useProposeTimeOff} from '../../../services/proposals.api';
import {formatIsoDate} from '../../../utils/format';
import {DateField} from '../../../components/DateField';
import {ProposalCard} from './ProposalCard';

const DEFAULT_DAY_COUNT = 3;
const MAX_DAY_COUNT = 365;
const CAUSES = [
  {value: 'illness', label: 'I’m ill'},
  {value: 'away', label: 'I’ll be away'},
] as const;

export function TimeOffForm({
  onAnswered,
}: {
  onAnswered: () => void;
}): ReactElement {
  const today = useToday();
  const mutation = useProposeTimeOff();
  const [timeOff, setTimeOff] = useState<Schemas['TimeOff']>({
    cause: 'illness',
    from: formatIsoDate(today),
    to: formatIsoDate(addDays(today, DEFAULT_DAY_COUNT - 1)),
  });
  const maxDate = formatIsoDate(addDays(today, MAX_DAY_COUNT));

  function update(changes: Partial<Schemas['TimeOff']>): void {
    const next = {...timeOff, ...changes};
    setTimeOff({...next, to: next.to < next.from ? next.from : next.to});
    mutation.reset();
  }

  if (mutation.data?.proposal) {
    return (
      <ProposalCard
        proposal={mutation.data.proposal}
        hasFrame={false}
        onAnswered={onAnswered}
      />
    );
  }
  return (
    <>
      <Text color="textMuted">
        You’ll see the changes first. Nothing moves until you accept them.
      </Text>
      <SegmentedControl
        label="Reason"
        options={CAUSES}
        value={timeOff.cause}
        onChange={cause => update({cause})}
      />
      <DateField
        label="First day"
        value={timeOff.from}
        minDate={formatIsoDate(today)}
        maxDate={maxDate}
        onChange={from => update({from})}
      />
      <DateField
        label="Last day"
        value={timeOff.to}
        minDate={timeOff.from}
        maxDate={maxDate}
        onChange={to => update({to})}
      />
      {mutation.isSuccess && (
        <Banner message="Nothing is planned on those days, so your plan stands." />
      )}
      {mutation.error && (
        <Banner tone="error" message={getErrorText(mutation.error)} />
      )}
      <Button
        label="Show the changes"
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate(timeOff)}
      />
    </>
  );
}
