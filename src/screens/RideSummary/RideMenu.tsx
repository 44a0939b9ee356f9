import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {IconButton, ListRow, Sheet} from '../../components';
import type {Ride, SyncState} from '../../services/rides.api';
import {DeleteConfirmation} from './DeleteConfirmation';
import {GpxExportRow} from './GpxExportRow';
import {RenameForm} from './RenameForm';

const PAGE_TITLES = {
  options: 'Ride options',
  rename: 'Rename ride',
  delete: 'Delete this ride?',
};

/** Its pages share one sheet, because iOS cannot present a modal while another is closing. */
export function RideMenu({ride}: {ride: Ride & SyncState}): ReactElement {
  const navigation = useNavigation();
  const [page, setPage] = useState<keyof typeof PAGE_TITLES | null>(null);
  const closeSheet = (): void => setPage(null);

  function openTrimScreen(): void {
    closeSheet();
    navigation.navigate('RideTrim', {rideId: ride.id});
  }

  return (
    <>
      <IconButton
        icon="share-variant"
        label="Share ride"
        variant="header"
        onPress={() => navigation.navigate('Share', {rideId: ride.id})}
      />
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
            {ride.analysisState === 'complete' && (
              <>
                <ListRow
                  icon="content-cut"
                  title="Trim"
                  subtitle="Cut off the start or the end"
                  onPress={openTrimScreen}
                />
                <GpxExportRow ride={ride} />
              </>
            )}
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
