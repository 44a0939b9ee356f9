import type {ReactElement} from 'react';
import {NameForm} from '../../../components';
import {useUnits} from '../../../hooks/useUnits';
import {getErrorText} from '../../../services/apiError';
import {
  MAX_ROUTE_NAME_LENGTH,
  type Route,
  type RouteDraft,
  useSaveRoute,
} from '../../../services/routes.api';
import {formatQuantity} from '../../../utils/format';

interface SaveRouteFormProps {
  routeId: string;
  draft: RouteDraft;
  savedName?: string;
  isLoop: boolean;
  onSaved: (route: Route) => void;
}

export function SaveRouteForm({
  routeId,
  draft,
  savedName,
  isLoop,
  onSaved,
}: SaveRouteFormProps): ReactElement {
  const units = useUnits();
  const saveRoute = useSaveRoute(routeId);
  const distance = formatQuantity(draft.distanceM, 'distance', units, 0);
  return (
    <NameForm
      subject="Route"
      maxLength={MAX_ROUTE_NAME_LENGTH}
      initialName={
        savedName ??
        `${distance} ${draft.preference} ${isLoop ? 'loop' : 'ride'}`
      }
      isSaving={saveRoute.isPending}
      error={saveRoute.error && getErrorText(saveRoute.error)}
      onSubmit={name =>
        saveRoute.mutate({...draft, name}, {onSuccess: onSaved})
      }
    />
  );
}
