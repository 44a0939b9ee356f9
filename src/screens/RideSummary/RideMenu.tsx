import {type ReactElement, useState} from 'react';
import {IconButton, ListRow, Sheet} from '../../components';
import type {Ride, SyncState} from '../../services/rides.api';
import {DeleteConfirmation} from './DeleteConfirmation';
import {RenameForm} from './RenameForm';

const PAGE_TITLES = {
  options: 'Ride options',
  rename: 'Rename ride',
  delete: 'Delete this ride?',
};

/** Its pages share one sheet, because iOS cannot present a modal while another is closing. */
export function RideMenu({ride}: {ride: Ride & SyncState}): ReactElement {
  const [page, setPage] = useState<keyof typeof PAGE_TITLES | null>(null);
  const closeSheet = (): void => setPage(null);
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label="Ride options"
        variant="header"
        onPress={() => setPage('options')}
      />
      <Sheet
        isVisible={page !== null}
        title={PAGE_TITLES[page ?? 'options']}
        onClose={closeSheet}>
        {page === 'options' && (
          <>
            <ListRow
              icon="pencil-outline"
              title="Rename"
              onPress={() => setPage('rename')}
            />
            <ListRow
              icon="delete-outline"
              tone="error"
              title="Delete"
              onPress={() => setPage('delete')}
            />
          </>
        )}
        {page === 'rename' && <RenameForm ride={ride} onDone={closeSheet} />}
        {page === 'delete' && (
          <DeleteConfirmation ride={ride} onClose={closeSheet} />
        )}
      </Sheet>
    </>
  );
}
