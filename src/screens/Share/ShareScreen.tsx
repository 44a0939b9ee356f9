import {type RouteProp, useRoute} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useRef, useState} from 'react';
import type {View} from 'react-native';
import {QueryView, ScreenLayout, SegmentedControl} from '../../components';
import type {RootStackParams} from '../../navigation/types';
import {type Ride, type SyncState, useRide} from '../../services/rides.api';
import {DeletedRideState} from '../RideSummary/DeletedRideState';
import {CardEditor} from './card/CardEditor';
import {ShareCardButton} from './card/ShareCardButton';
import {useCardOptions} from './card/useCardOptions';
import {FlyoverPage} from './flyover/FlyoverPage';
import {PrivacyCard} from './PrivacyCard';
import {isOutdoorRide, useVisibleRoute} from './useVisibleRoute';

const TITLE = 'Share ride';
const PAGES = [
  {value: 'card', label: 'Card'},
  {value: 'flyover', label: 'Flyover'},
] as const;

function SharePages({ride}: {ride: Ride & SyncState}): ReactElement {
  const [page, setPage] = useState<'card' | 'flyover'>('card');
  const [areEndsHidden, setAreEndsHidden] = useState(true);
  const [cardOptions, changeCardOptions] = useCardOptions();
  const cardRef = useRef<View>(null);
  const route = useVisibleRoute(ride, areEndsHidden);
  const isOutdoor = isOutdoorRide(ride);
  const privacyCard = isOutdoor && (
    <PrivacyCard
      areEndsHidden={areEndsHidden}
      isRouteEmpty={route.lines.length === 0}
      onChange={setAreEndsHidden}
    />
  );

  function renderPage(content: ReactNode, footer?: ReactNode): ReactElement {
    return (
      <ScreenLayout title={TITLE} footer={footer}>
        {isOutdoor && (
          <SegmentedControl
            label="What to share"
            options={PAGES}
            value={page}
            onChange={setPage}
            isOnPage
          />
        )}
        {content}
        {page === 'flyover' && privacyCard}
      </ScreenLayout>
    );
  }

  if (page === 'flyover') {
    return (
      <FlyoverPage
        ride={ride}
        lines={route.lines}
        areEndsHidden={areEndsHidden}
        renderPage={renderPage}
      />
    );
  }
  return renderPage(
    <CardEditor
      ride={ride}
      route={route}
      options={cardOptions}
      onChange={changeCardOptions}
      cardRef={cardRef}
      privacyCard={privacyCard}
    />,
    <ShareCardButton
      ride={ride}
      format={cardOptions.format}
      cardRef={cardRef}
    />,
  );
}

export function ShareScreen(): ReactElement {
  const {rideId} = useRoute<RouteProp<RootStackParams, 'Share'>>().params;
  const query = useRide(rideId);
  if (query.data) {
    return <SharePages ride={query.data} />;
  }
  return (
    <ScreenLayout title={TITLE}>
      <QueryView query={query}>{() => <DeletedRideState />}</QueryView>
    </ScreenLayout>
  );
}
