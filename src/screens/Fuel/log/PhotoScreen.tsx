import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useRef, useState} from 'react';
import uuid from 'react-native-uuid';
import {Banner, Button, ScreenLayout, showToast} from '../../../components';
import {usePreferences} from '../../../hooks/usePreferences';
import type {CameraHandle} from '../../../platform/camera';
import {type PhotoAnalysis, useAnalyzePhoto} from '../../../services/meals.api';
import {convertAnalyzedItem} from './draftItem';
import {readLabel} from './foodForm';
import {useMealLog} from './MealLogContext';
import {showNewFoodForm, showReview} from './navigation';
import {type CapturedPhoto, PhotoResult} from './PhotoResult';
import type {MealLogScreenProps} from './types';
import {Viewfinder} from './Viewfinder';

/** After an analysis, the photo has the id of the server's copy. */
function applyUpload(
  photo: CapturedPhoto,
  analysis: PhotoAnalysis | undefined,
): CapturedPhoto {
  return analysis ? {...photo, id: analysis.mediaId, isUploaded: true} : photo;
}

export function PhotoScreen({
  navigation,
  route,
}: MealLogScreenProps<'Photo'>): ReactElement {
  const {foodUnit} = usePreferences();
  const {addItems, changeDraft} = useMealLog();
  const cameraRef = useRef<CameraHandle>(null);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const analyzePhoto = useAnalyzePhoto();
  const barcode = route.params?.barcode;

  /** An analysis that needs the rider's help is left to `PhotoResult`. */
  function applyAnalysis(analysis: PhotoAnalysis, photo: CapturedPhoto): void {
    const {kind, label, items} = analysis;
    if (label) {
      showNewFoodForm(navigation, {
        values: {
          ...readLabel(label, foodUnit),
          barcode: barcode ?? analysis.barcode ?? '',
        },
        notice: label.isConsistent
          ? 'Read from your photo. Give it a name and check the figures.'
          : 'Some figures were hard to read. Check each one against the label.',
      });
    } else if (barcode === undefined && items.length > 0) {
      addItems(
        items.map(item => convertAnalyzedItem(item, foodUnit)),
        kind === 'barcode' ? 'barcode' : 'photo',
      );
      if (kind !== 'barcode') {
        changeDraft({photo: applyUpload(photo, analysis)});
        showToast(
          'This looks like one of your meals. Check the amounts.',
          'primary',
        );
      }
      showReview(navigation);
    } else if (barcode === undefined && analysis.barcode) {
      navigation.replace('Scan', {barcode: analysis.barcode});
    }
  }

  function analyze(photo: CapturedPhoto): void {
    analyzePhoto.mutate(photo.file, {
      onSuccess: analysis => applyAnalysis(analysis, photo),
    });
  }

  const capture = useMutation({
    async mutationFn(): Promise<CapturedPhoto> {
      if (cameraRef.current === null) {
        throw new Error('takePhoto needs a mounted CameraView');
      }
      const file = await cameraRef.current.takePhoto();
      return {id: uuid.v4(), file, isUploaded: false};
    },
    onSuccess: analyze,
  });
  const photo = capture.data;
  const title = barcode === undefined ? 'Snap a photo' : 'Photograph the label';

  if (photo) {
    return (
      <ScreenLayout title={title}>
        <PhotoResult
          photo={applyUpload(photo, analyzePhoto.data)}
          barcode={barcode}
          analysis={analyzePhoto}
          onRetry={() => analyze(photo)}
          onRetake={() => {
            analyzePhoto.reset();
            capture.reset();
          }}
        />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={title}
      isScrollable={false}
      footer={
        <>
          {capture.isError && (
            <Banner
              tone="error"
              message="The photo wasn’t taken. Please try again."
            />
          )}
          <Button
            label="Take photo"
            icon="camera"
            size="large"
            isDisabled={hasCameraFailed}
            isLoading={capture.isPending}
            onPress={capture.mutate}
          />
        </>
      }>
      <Viewfinder
        cameraRef={cameraRef}
        hint={
          barcode === undefined
            ? 'A plate, a nutrition label or a barcode'
            : 'Fill the frame with the nutrition table'
        }
        isBusy={false}
        frameAspectRatio={1}
        onFailureChange={setHasCameraFailed}
      />
    </ScreenLayout>
  );
}
