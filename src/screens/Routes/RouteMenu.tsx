import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {
  Confirmation,
  IconButton,
  ListRow,
  NameForm,
  Sheet,
  showToast,
} from '../../components';
import {getErrorText} from '../../services/apiError';
import {
  MAX_ROUTE_NAME_LENGTH,
  type Route,
  useDeleteRoute,
  useRenameRoute,
  useShareRoute,
} from '../../services/routes.api';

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
    <NameForm
      subject="Route"
      maxLength={MAX_ROUTE_NAME_LENGTH}
      initialName={route.name}
      isSaving={renameRoute.isPending}
      error={renameRoute.error && getErrorText(renameRoute.error)}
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
    <Confirmation
      message={`“${route.name}” will be gone for good. Your rides on it stay.`}
      confirmLabel="Delete route"
      cancelLabel="Keep route"
      isLoading={deleteRoute.isPending}
      error={deleteRoute.error && getErrorText(deleteRoute.error)}
      onConfirm={() =>
        deleteRoute.mutate(undefined, {onSuccess: handleDeleted})
      }
      onCancel={onClose}
    />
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
