import type {ReactElement, RefObject} from 'react';
import type {View} from 'react-native';
import {Banner, Button} from '../../../components';
import type {Ride} from '../../../services/rides.api';
import {useShareCard} from '../../../services/sharing.api';
import {CARD_LAYOUTS, type CardFormat} from './RideCard';

/** Makes the image 1,080 pixels wide. */
const PIXELS_PER_POINT = 3;

interface ShareCardButtonProps {
  ride: Ride;
  format: CardFormat;
  cardRef: RefObject<View | null>;
}

export function ShareCardButton({
  ride,
  format,
  cardRef,
}: ShareCardButtonProps): ReactElement {
  const shareCard = useShareCard(ride);

  function captureAndShare(): void {
    const {width, height} = CARD_LAYOUTS[format].size;
    if (cardRef.current) {
      shareCard.mutate({
        view: cardRef.current,
        sizePx: {
          width: width * PIXELS_PER_POINT,
          height: height * PIXELS_PER_POINT,
        },
      });
    }
  }

  return (
    <>
      {shareCard.isError && (
        <Banner
          tone="error"
          message="The card couldn’t be saved. Check that your phone has free space, and try again."
        />
      )}
      <Button
        icon="share-variant"
        label="Share card"
        isLoading={shareCard.isPending}
        onPress={captureAndShare}
      />
    </>
  );
}
