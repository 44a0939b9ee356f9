import {parseISO} from 'date-fns';
import type {ReactElement} from 'react';
import {
  Card,
  Icon,
  ListRow,
  Pill,
  QueryView,
  Row,
  Skeleton,
  Text,
} from '../../components';
import {type FtpEntry, useFtpHistory} from '../../services/users.api';
import {formatDay, formatSigned} from '../../utils/format';

interface FtpHistoryCardProps {
  onEdit: (params: {entry: FtpEntry; isDeletable: boolean}) => void;
}

function ChangePill({changeW}: {changeW: number}): ReactElement | null {
  return changeW === 0 ? null : (
    <Pill
      label={`${formatSigned(changeW)} W`}
      tone={changeW > 0 ? 'success' : 'neutral'}
    />
  );
}

export function FtpHistoryCard({onEdit}: FtpHistoryCardProps): ReactElement {
  return (
    <QueryView query={useFtpHistory()} skeleton={<Skeleton cardCount={1} />}>
      {entries => (
        <Card title="FTP history">
          {entries.map((entry, index) => (
            <ListRow
              key={entry.date}
              title={`${entry.ftpW} W`}
              subtitle={formatDay(parseISO(entry.date))}
              accessory={
                <Row gap="xs">
                  <ChangePill
                    changeW={entry.ftpW - (entries[index + 1] ?? entry).ftpW}
                  />
                  <Icon name="chevron-right" color="textMuted" />
                </Row>
              }
              onPress={() => onEdit({entry, isDeletable: entries.length > 1})}
            />
          ))}
          <Text variant="caption" color="textMuted">
            Each ride is scored with the FTP of its day. The earliest value also
            covers older rides.
          </Text>
        </Card>
      )}
    </QueryView>
  );
}
