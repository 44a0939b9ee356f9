import {useQueryClient} from '@tanstack/react-query';
import {parseISO} from 'date-fns';
import {type ReactElement, useState} from 'react';
import {
  Button,
  Card,
  ConfirmSheet,
  Icon,
  Pill,
  Row,
  showToast,
  Stat,
  Text,
} from '../../components';
import {getErrorText} from '../../services/apiError';
import {type PowerCurve, trainingKeys} from '../../services/training.api';
import {useUpdateUser} from '../../services/users.api';
import {
  formatDay,
  formatDuration,
  formatNumber,
  formatSigned,
} from '../../utils/format';

export function FtpSuggestionCard({
  suggestion,
}: {
  suggestion: NonNullable<PowerCurve['suggestedFtp']>;
}): ReactElement {
  const {ftpW, currentFtpW, effort} = suggestion;
  const queryClient = useQueryClient();
  const updateUser = useUpdateUser();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card
      title="You’ve got stronger"
      accessory={
        <Pill label={`${formatSigned(ftpW - currentFtpW)} W`} tone="success" />
      }>
      <Row gap="xl">
        <Stat
          label="Your FTP"
          term="ftp"
          value={formatNumber(currentFtpW)}
          unit="W"
        />
        <Icon name="arrow-right" color="textMuted" />
        <Stat
          label="Suggested"
          value={formatNumber(ftpW)}
          unit="W"
          color="success"
        />
      </Row>
      <Text variant="caption" color="textMuted">
        {`${formatDay(parseISO(effort.date))}: you held ${formatNumber(effort.powerW)} W for ${formatDuration(effort.durationS)} in “${effort.rideTitle}”.`}
        {effort.source === 'estimated' &&
          ' That power was estimated, so a tailwind or a group can flatter it.'}
      </Text>
      <Button
        label="Update FTP"
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={`Set your FTP to ${ftpW}\u00A0W?`}
        message="Your zones and workout targets change from today. Earlier rides keep the FTP of their day."
        confirmLabel={`Use ${ftpW} W`}
        isDestructive={false}
        isLoading={updateUser.isPending}
        error={updateUser.error ? getErrorText(updateUser.error) : undefined}
        onConfirm={() =>
          updateUser.mutate(
            {ftpW},
            {
              onSuccess() {
                setIsConfirming(false);
                showToast(`Your FTP is now ${ftpW} W`);
                void queryClient.invalidateQueries({
                  queryKey: trainingKeys.all,
                });
              },
            },
          )
        }
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
