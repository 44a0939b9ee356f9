import type {ReactElement} from 'react';
import {
  Banner,
  Button,
  Card,
  Column,
  IconDisc,
  Row,
  showToast,
  SkeletonLines,
  Text,
} from '../../../components';
import {getErrorText} from '../../../services/apiError';
import type {Ride, SyncState} from '../../../services/rides.api';
import {useUpdateUser, useUser} from '../../../services/users.api';
import {
  type IntervalReport,
  useIntervalReport,
} from '../../../services/workouts.api';
import {SessionRow} from '../SessionRow';
import {ExecutionChart} from './ExecutionChart';
import {RepTable} from './RepTable';

const NEXT_STEPS = {
  progress: {title: 'Move up', icon: 'trending-up', tone: 'success'},
  repeat: {title: 'Repeat this one', icon: 'repeat', tone: 'primary'},
  ease_off: {title: 'Ease off', icon: 'trending-down', tone: 'warning'},
  retest_ftp: {title: 'Retest your FTP', icon: 'speedometer', tone: 'primary'},
  update_ftp: {title: 'Your test result', icon: 'speedometer', tone: 'success'},
} as const;

function AdviceView({advice}: {advice: NonNullable<IntervalReport['advice']>}) {
  const {title, icon, tone} = NEXT_STEPS[advice.nextStep];
  const ftpW = advice.suggestedFtpW;
  const currentFtpW = useUser().data?.ftpW;
  const updateUser = useUpdateUser();
  return (
    <>
      <Row align="flex-start">
        <IconDisc name={icon} tone={tone} />
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text color="textMuted">{advice.text}</Text>
        </Column>
      </Row>
      {ftpW !== null && ftpW !== currentFtpW && (
        <Button
          label={`Set FTP to ${ftpW} W`}
          variant="secondary"
          isLoading={updateUser.isPending}
          onPress={() =>
            updateUser.mutate(
              {ftpW},
              {
                onSuccess: () => showToast('FTP updated'),
                onError: error => showToast(getErrorText(error), 'error'),
              },
            )
          }
        />
      )}
    </>
  );
}

function ReportView({report}: {report: IntervalReport}) {
  const {items: reps, samples, advice, session} = report;
  if (reps.length === 0) {
    return (
      session && (
        <Card title="From your plan">
          <SessionRow session={session} />
          {samples.length > 1 && <ExecutionChart samples={samples} />}
        </Card>
      )
    );
  }
  const hitCount = reps.filter(({isHit}) => isHit).length;
  return (
    <Card title="Intervals" accessory={`${hitCount} of ${reps.length} hit`}>
      {advice && <AdviceView advice={advice} />}
      {samples.length > 1 && <ExecutionChart samples={samples} />}
      <RepTable reps={reps} />
    </Card>
  );
}

function AnalyzedRideReport({ride}: {ride: Ride}) {
  const {data, error, refetch} = useIntervalReport(ride);
  if (data) {
    return <ReportView report={data} />;
  }
  return (
    ride.workoutId !== null && (
      <Card title="Intervals">
        {error ? (
          <Banner
            tone="error"
            message={getErrorText(error)}
            action={{label: 'Retry', onPress: refetch}}
          />
        ) : (
          <SkeletonLines />
        )}
      </Card>
    )
  );
}

/** A workout's reps and advice, or the planned session that the ride completed. */
export function IntervalReportCard({
  ride,
}: {
  ride: Ride & SyncState;
}): ReactElement | null {
  if (ride.analysisState === 'complete') {
    return <AnalyzedRideReport ride={ride} />;
  }
  return ride.workoutId === null ? null : (
    <Card title="Intervals">
      <Text color="textMuted">
        Your rep-by-rep report appears here once the ride has synced.
      </Text>
    </Card>
  );
}
