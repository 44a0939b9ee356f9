import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {
  Banner,
  Button,
  IconButton,
  ListRow,
  Sheet,
  showToast,
  Text,
} from '../../components';
import {getErrorText} from '../../services/apiError';
import {
  type Route,
  useDeleteRoute,
  useRenameRoute,
  useShareRoute,
} from '../../services/routes.api';
import {RouteNameForm} from './RouteNameForm';

const PAGE_TITLES = {
  options: 'Route options',
  rename: 'Rename route',
  delete: 'Delete this route?',
};

interface PageProps {
  route: Route;
  onClose: () => void;
}

function RenamePage({route, onClose}: PageProps): ReactElement {
  const renameRoute = useRenameRoute(route.id);
  return (
    <RouteNameForm
      initialName={route.name}
      mutation={renameRoute}
      onSubmit={name => renameRoute.mutate(name, {onSuccess: onClose})}
    />
  );
}

function DeletePage({route, onClose}: PageProps): ReactElement {
  const navigation = useNavigation();
  const deleteRoute = useDeleteRoute(route.id);

  function handleDeleted(): void {
    onClose();
    navigation.goBack();
    showToast('Route deleted');
  }

  return (
    <>
      <Text color="textMuted">
        “{route.name}” will be gone for good. Your rides on it stay.
      </Text>
      {deleteRoute.error && (
        <Banner tone="error" message={getErrorText(deleteRoute.error)} />
      )}
      <Button
        label="Delete route"
        variant="destructive"
        isLoading={deleteRoute.isPending}
        onPress={() =>
          deleteRoute.mutate(undefined, {onSuccess: handleDeleted})
        }
      />
      <Button label="Keep route" variant="plain" onPress={onClose} />
    </>
  );
}

/** Its pages share one sheet, because iOS cannot present a modal while another is closing. */
export function RouteMenu({
  route,
  onEdit,
}: {
  route: Route;
  onEdit: () => void;
}): ReactElement {
  const [page, setPage] = useState<keyof typeof PAGE_TITLES | null>(null);
  const shareRoute = useShareRoute(route);
  const closeSheet = (): void => setPage(null);
  return (
    <>
      <IconButton
        icon="share-variant"
        label="Export as GPX"
        variant="header"
        isDisabled={shareRoute.isPending}
        onPress={() =>
          shareRoute.mutate(undefined, {
            onError: error => showToast(getErrorText(error), 'error'),
          })
        }
      />
      <IconButton
        icon="dots-vertical"
        label="Route options"
        variant="header"
        onPress={() => setPage('options')}
      />
      <Sheet
        isVisible={page !== null}
        title={PAGE_TITLES[page ?? 'options']}
        onClose={closeSheet}>
        {page === 'options' && (
          <>
            {route.waypoints.length > 0 && (
              <ListRow
                icon="vector-polyline-edit"
                title="Edit on the map"
                onPress={() => {
                  closeSheet();
                  onEdit();
                }}
              />
            )}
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
        {page === 'rename' && <RenamePage route={route} onClose={closeSheet} />}
        {page === 'delete' && <DeletePage route={route} onClose={closeSheet} />}
      </Sheet>
    </>
  );
}
