import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {Button, IconButton, ListRow, Sheet, Text} from '../../../components';
import {DatePicker} from '../../../components/DatePicker';
import type {PlannedSession} from '../../../services/plan.api';

const TITLES = {
  menu: 'Session options',
  move: 'Move to',
  delete: 'Delete this session?',
};

interface SessionMenuProps {
  session: PlannedSession;
  onChange: (changes: Partial<PlannedSession>) => void;
  onDelete: () => void;
}

export function SessionMenu({
  session,
  onChange,
  onDelete,
}: SessionMenuProps): ReactElement {
  const navigation = useNavigation();
  const [page, setPage] = useState<keyof typeof TITLES | null>(null);
  const isOpenSession =
    session.state === 'planned' || session.state === 'missed';

  function applyChanges(changes: Partial<PlannedSession>): void {
    setPage(null);
    onChange(changes);
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label="Session options"
        variant="header"
        onPress={() => setPage('menu')}
      />
      <Sheet
        isVisible={page !== null}
        title={TITLES[page ?? 'menu']}
        onClose={() => setPage(null)}>
        {page === 'menu' && session.rideId === null && (
          <>
            <ListRow
              icon="pencil-outline"
              title="Edit"
              onPress={() => {
                setPage(null);
                navigation.navigate('SessionEditor', {session});
              }}
            />
            <ListRow
              icon="calendar-arrow-right"
              title="Move"
              onPress={() => setPage('move')}
            />
            {isOpenSession ? (
              <>
                <ListRow
                  icon="check"
                  title="Mark as done"
                  accessory={null}
                  onPress={() => applyChanges({state: 'done'})}
                />
                <ListRow
                  icon="debug-step-over"
                  title="Skip"
                  accessory={null}
                  onPress={() => applyChanges({state: 'skipped'})}
                />
              </>
            ) : (
              <ListRow
                icon="restore"
                title="Put back in the plan"
                accessory={null}
                onPress={() => applyChanges({state: 'planned'})}
              />
            )}
          </>
        )}
        {page === 'menu' && (
          <ListRow
            icon="trash-can-outline"
            tone="error"
            title="Delete"
            accessory={null}
            onPress={() => setPage('delete')}
          />
        )}
        {page === 'move' && (
          <DatePicker
            value={session.date}
            onChange={date =>
              applyChanges({
                date,
                state: session.state === 'done' ? 'done' : 'planned',
              })
            }
          />
        )}
        {page === 'delete' && (
          <>
            <Text color="textMuted">
              “{session.title}” will leave your plan.
              {session.rideId !== null && ' Its ride stays in your history.'}
            </Text>
            <Button
              label="Delete session"
              variant="destructive"
              onPress={() => {
                setPage(null);
                onDelete();
              }}
            />
            <Button
              label="Cancel"
              variant="plain"
              onPress={() => setPage(null)}
            />
          </>
        )}
      </Sheet>
    </>
  );
}
