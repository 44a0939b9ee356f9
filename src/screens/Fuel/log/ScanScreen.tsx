import {type ReactElement, useRef, useState} from 'react';
import {Banner, Button, EmptyState, ScreenLayout} from '../../../components';
import {usePreferences} from '../../../hooks/usePreferences';
import {ApiError, getErrorText} from '../../../services/apiError';
import {useBarcodeLookup} from '../../../services/food.api';
import {DigitsSheet} from './DigitsSheet';
import {convertFood} from './draftItem';
import {useMealLog} from './MealLogContext';
import {showReview} from './navigation';
import type {MealLogScreenProps} from './types';
import {UnknownProductButtons} from './UnknownProductButtons';
import {Viewfinder} from './Viewfinder';

const FRAME_ASPECT_RATIO = 1.7;

function getLookupErrorText(error: Error): string {
  return error instanceof ApiError && error.status === 422
    ? 'That isn’t a valid barcode. Check each digit.'
    : getErrorText(error);
}

/** Its `barcode` parameter is a code that is known to have no food. */
export function ScanScreen({
  navigation,
  route,
}: MealLogScreenProps<'Scan'>): ReactElement {
  const {foodUnit} = usePreferences();
  const {addItems} = useMealLog();
  const lookup = useBarcodeLookup();
  const [isTyping, setIsTyping] = useState(false);
  // The camera reports a code on every frame that shows it.
  const lastScannedCode = useRef<string>(undefined);
  const barcode = route.params?.barcode;
  const errorText = lookup.error ? getLookupErrorText(lookup.error) : undefined;

  function lookUpCode(code: string): void {
    lookup.mutate(code, {
      onSuccess(food) {
        setIsTyping(false);
        lastScannedCode.current = food ? code : undefined;
        if (food) {
          addItems([convertFood(food, foodUnit)], 'barcode');
          showReview(navigation);
        } else {
          navigation.setParams({barcode: code});
        }
      },
    });
  }

  function handleScan(code: string): void {
    if (code !== lastScannedCode.current) {
      lastScannedCode.current = code;
      lookUpCode(code);
    }
  }

  if (barcode !== undefined) {
    return (
      <ScreenLayout title="Scan barcode">
        <EmptyState
          icon="barcode-off"
          title="We don’t know this one yet"
          message={`Photograph the label or describe the food. Next time you scan ${barcode}, it will be there.`}
          action={{
            label: 'Photograph the label',
            icon: 'camera-outline',
            onPress: () => navigation.push('Photo', {barcode}),
          }}>
          <UnknownProductButtons barcode={barcode} />
          <Button
            label="Scan another"
            variant="plain"
            onPress={() => navigation.setParams({barcode: undefined})}
          />
        </EmptyState>
      </ScreenLayout>
    );
  }
  const failedCode = isTyping ? undefined : lookup.variables;
  return (
    <ScreenLayout
      title="Scan barcode"
      isScrollable={false}
      footer={
        <>
          {errorText && failedCode ? (
            <Banner
              tone="error"
              message={errorText}
              action={{label: 'Retry', onPress: () => lookUpCode(failedCode)}}
            />
          ) : null}
          <Button
            label="Type the digits"
            icon="dialpad"
            variant="secondary"
            onPress={() => {
              lookup.reset();
              lastScannedCode.current = undefined;
              setIsTyping(true);
            }}
          />
        </>
      }>
      <Viewfinder
        hint={
          lookup.isPending
            ? 'Looking it up…'
            : 'Hold the barcode inside the frame'
        }
        isBusy={lookup.isPending}
        frameAspectRatio={FRAME_ASPECT_RATIO}
        onBarcode={isTyping || lookup.isPending ? undefined : handleScan}
      />
      {isTyping && (
        <DigitsSheet
          isLoading={lookup.isPending}
          error={errorText}
          onSubmit={lookUpCode}
          onClose={() => setIsTyping(false)}
        />
      )}
    </ScreenLayout>
  );
}
