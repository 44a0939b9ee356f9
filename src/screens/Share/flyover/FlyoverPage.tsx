import {type ReactElement, type ReactNode, useState} from 'react';
import {
  Banner,
  Button,
  EmptyState,
  ErrorState,
  ProgressBar,
  QueryView,
} from '../../../components';
import {useUnits} from '../../../hooks/useUnits';
import type {LatLon} from '../../../platform/map';
import {getErrorText} from '../../../services/apiError';
import type {Ride, SyncState} from '../../../services/rides.api';
import {
  useClip,
  useFlyover,
  useRequestFlyover,
  useShareClip,
} from '../../../services/sharing.api';
import {dataColors} from '../../../theme';
import {ClipPlayer} from './ClipPlayer';
import {Poster} from './Poster';

interface FlyoverPageProps {
  ride: Ride & SyncState;
  lines: LatLon[][];
  areEndsHidden: boolean;
  /** Places `content` and `footer` on the screen. */
  renderPage: (content: ReactNode, footer?: ReactNode) => ReactElement;
}

function ClipPage({
  ride,
  lines,
  mediaId,
  renderPage,
}: FlyoverPageProps & {mediaId: string}): ReactElement {
  const {clip, error, reload} = useClip(mediaId);
  const shareClip = useShareClip(ride);
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);

  if (error || hasPlaybackFailed) {
    return renderPage(
      <ErrorState
        title={
          error ? 'Couldn’t download the flyover' : 'Couldn’t play the flyover'
        }
        error={error}
        onRetry={() => reload().finally(() => setHasPlaybackFailed(false))}
      />,
    );
  }
  return renderPage(
    clip ? (
      <ClipPlayer uri={clip.uri} onError={() => setHasPlaybackFailed(true)} />
    ) : (
      <Poster
        lines={lines}
        title="Downloading"
        message="Your flyover is ready."
      />
    ),
    <>
      {shareClip.isError && (
        <Banner
          tone="error"
          message="The flyover couldn’t be shared. Please try again."
        />
      )}
      <Button
        icon="share-variant"
        label="Share flyover"
        isLoading={!clip || shareClip.isPending}
        onPress={() => clip && shareClip.mutate(clip)}
      />
    </>,
  );
}

export function FlyoverPage(props: FlyoverPageProps): ReactElement {
  const {ride, lines, areEndsHidden, renderPage} = props;
  const units = useUnits();
  const query = useFlyover(ride.id);
  const request = useRequestFlyover(ride.id);
  // Above all, a clip that shows the ends is never offered while the switch says that they are hidden.
  const flyover =
    query.data?.areEndsHidden === areEndsHidden &&
    query.data.units === units &&
    query.data.title === ride.title
      ? query.data
      : null;

  if (flyover?.mediaId) {
    return (
      <ClipPage key={flyover.mediaId} {...props} mediaId={flyover.mediaId} />
    );
  }
  if (ride.analysisState !== 'complete') {
    return renderPage(
      <EmptyState
        icon="cloud-sync-outline"
        title="Not synced yet"
        message="You can make a flyover once this ride has synced. The card is ready to share now."
      />,
    );
  }
  if (query.data === undefined) {
    return renderPage(<QueryView query={query}>{() => null}</QueryView>);
  }
  if (flyover?.state === 'pending') {
    return renderPage(
      <Poster
        lines={lines}
        title={
          flyover.progress > 0
            ? `Filming · ${Math.round(flyover.progress * 100)}%`
            : 'Getting ready'
        }
        message="You don’t have to wait here.">
        <ProgressBar
          label="Flyover progress"
          fraction={flyover.progress}
          color={dataColors.orange}
        />
      </Poster>,
      <Button
        icon="share-variant"
        label="Share flyover"
        isDisabled
        onPress={() => undefined}
      />,
    );
  }
  const hasFailed = flyover?.state === 'failed';
  return renderPage(
    <Poster
      lines={lines}
      title={hasFailed ? 'The flyover didn’t finish' : 'Fly your ride in 3D'}
      message={
        hasFailed
          ? 'Something went wrong on our side.'
          : 'A 15-second video to post.'
      }
    />,
    <>
      {request.error && (
        <Banner tone="error" message={getErrorText(request.error)} />
      )}
      <Button
        icon={hasFailed ? 'refresh' : 'movie-open-outline'}
        label={hasFailed ? 'Retry' : 'Create flyover'}
        isDisabled={lines.length === 0}
        isLoading={request.isPending}
        onPress={() => request.mutate({areEndsHidden, units})}
      />
    </>,
  );
}
