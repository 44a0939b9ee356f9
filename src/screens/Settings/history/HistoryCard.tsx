import {parseISO} from 'date-fns';
import {type ReactElement, useState} from 'react';
import {
  Button,
  Card,
  Icon,
  ListRow,
  Pill,
  QueryView,
  Row,
  Skeleton,
  Text,
} from '../../../components';
import {type HistoryKind, useHistory} from '../../../services/users.api';
import {formatDay, formatNumber, formatSigned} from '../../../utils/format';
import type {SettingsParamList} from '../types';
import {type HistoryField, useHistoryField} from './historyFields';

const PAGE_SIZE = 10;

interface HistoryCardProps {
  kind: HistoryKind;
  onEdit: (params: SettingsParamList['HistoryEntry']) => void;
}

/** `change` is in the stored unit. One that rounds to zero is not shown. */
function ChangePill({
  change,
  field: {unit, fractionDigits, isHigherBetter},
}: {
  change: number;
  field: HistoryField;
}): ReactElement | null {
  const shownChange = Number((change / unit.size).toFixed(fractionDigits));
  return shownChange === 0 ? null : (
    <Pill
      label={`${formatSigned(shownChange, fractionDigits)} ${unit.symbol}`}
      tone={isHigherBetter && change > 0 ? 'success' : 'neutral'}
    />
  );
}

export function HistoryCard({kind, onEdit}: HistoryCardProps): ReactElement {
  const field = useHistoryField(kind);
  const {label, noun, unit, fractionDigits} = field;
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <QueryView query={useHistory(kind)} skeleton={<Skeleton cardCount={1} />}>
      {entries => (
        <Card title={`${label} history`}>
          {entries.slice(0, rowCount).map((entry, index) => (
            <ListRow
              key={entry.date}
              title={`${formatNumber(entry.value / unit.size, fractionDigits)} ${unit.symbol}`}
              subtitle={formatDay(parseISO(entry.date))}
              accessory={
                <Row gap="xs">
                  <ChangePill
                    change={entry.value - (entries[index + 1] ?? entry).value}
                    field={field}
                  />
                  <Icon name="chevron-right" color="textMuted" />
                </Row>
              }
              onPress={() =>
                onEdit({kind, entry, isDeletable: entries.length > 1})
              }
            />
          ))}
          {entries.length > rowCount && (
            <Button
              label="Show earlier"
              variant="secondary"
              size="small"
              onPress={() => setRowCount(rowCount + PAGE_SIZE)}
            />
          )}
          <Text variant="caption" color="textMuted">
            Each ride uses the {noun} of its day. The earliest value also covers
            older rides.
          </Text>
        </Card>
      )}
    </QueryView>
  );
}
