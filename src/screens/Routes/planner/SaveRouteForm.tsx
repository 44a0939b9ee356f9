import type {ReactElement} from 'react';
import {useUnits} from '../../../hooks/useUnits';
import {
  type Route,
  type RouteDraft,
  useSaveRoute,
} from '../../../services/routes.api';
import {formatQuantity} from '../../../utils/format';
import {RouteNameForm} from '../RouteNameForm';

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
    <RouteNameForm
      initialName={
        savedName ??
        `${distance} ${draft.preference} ${isLoop ? 'loop' : 'ride'}`
      }
      mutation={saveRoute}
      onSubmit={name =>
        saveRoute.mutate({...draft, name}, {onSuccess: onSaved})
      }
    />
  );
}
