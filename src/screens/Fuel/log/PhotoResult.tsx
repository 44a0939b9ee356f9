import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {Button, Card, Column, Text} from '../../../components';
import type {LocalFile} from '../../../platform/types';
import {getErrorText} from '../../../services/apiError';
import type {Analysis} from '../../../services/meals.api';
import {useTheme} from '../../../theme';
import {MealPhoto} from '../MealPhoto';
import type {AddItems} from './FoodRow';
import {useMealLog} from './MealLogContext';
import {showReview} from './navigation';
import {TableFoodRow} from './TableFoodRow';
import type {MealLogNavigation} from './types';
import {UnknownProductButtons} from './UnknownProductButtons';

const PHOTO_SIZE = 160;

export interface CapturedPhoto {
  id: string;
  file: LocalFile;
  isUploaded: boolean;
}

interface PhotoResultProps {
  photo: CapturedPhoto;
  /** Set when the photo should show the label of this code. */
  barcode: string | undefined;
  analysis: {data: Analysis | undefined; error: Error | null};
  onRetry: () => void;
  onRetake: () => void;
}

function describeResult({
  analysis: {data, error},
  barcode,
}: Pick<PhotoResultProps, 'analysis' | 'barcode'>): {
  title: string;
  message: string;
} {
  if (error) {
    return {
      title: 'We couldn’t check this photo',
      message: getErrorText(error),
    };
  }
  if (!data) {
    return {
      title: 'Looking at your photo…',
      message: 'This takes a few seconds.',
    };
  }
  if (barcode !== undefined) {
    return {
      title: 'We couldn’t read the label',
      message: 'Get closer, flatten the packet and avoid glare.',
    };
  }
  return {
    title:
      data.suggestions.length > 0
        ? 'We’re not sure what this is'
        : 'We can’t tell what this is',
    message: 'Tell us once, and we’ll look for this meal in your next photos.',
  };
}

/** A photo that is being analysed, or whose analysis failed or was not sure. */
export function PhotoResult({
  photo,
  barcode,
  analysis,
  onRetry,
  onRetake,
}: PhotoResultProps): ReactElement {
  const navigation = useNavigation<MealLogNavigation>();
  const {colors} = useTheme();
  const {draft, addItems, changeDraft} = useMealLog();
  const {title, message} = describeResult({analysis, barcode});
  const isPending = !analysis.data && !analysis.error;
  const suggestions =
    barcode === undefined ? (analysis.data?.suggestions ?? []) : [];

  const addSuggestion: AddItems = (items, isFinal) => {
    addItems(items, 'photo');
    changeDraft({photo});
    if (isFinal) {
      showReview(navigation);
    }
  };

  function continueWithPhoto(method: 'Describe' | 'Search'): void {
    changeDraft({photo});
    navigation.push(method);
  }

  return (
    <>
      <Card>
        <Column gap="sm" align="center">
          <MealPhoto
            mediaId={photo.id}
            localPath={photo.file.path}
            size={PHOTO_SIZE}
          />
          <Text
            role={analysis.error ? 'alert' : 'heading'}
            variant="title"
            align="center">
            {title}
          </Text>
          <Text color="textMuted" align="center">
            {message}
          </Text>
          {isPending && (
            <ActivityIndicator aria-hidden color={colors.primary} />
          )}
        </Column>
      </Card>
      {suggestions.length > 0 && (
        <Card title="Is it one of these?">
          {suggestions.map(food => (
            <TableFoodRow key={food.id} food={food} onAdd={addSuggestion} />
          ))}
          {draft.photo?.id === photo.id && draft.items.length > 0 && (
            <Button
              label="Review meal"
              onPress={() => showReview(navigation)}
            />
          )}
        </Card>
      )}
      {!isPending && (
        <Card>
          {analysis.error && (
            <Button label="Retry" icon="refresh" onPress={onRetry} />
          )}
          {barcode === undefined ? (
            <>
              <Button
                label="Describe it"
                icon="text"
                variant={analysis.error ? 'secondary' : 'primary'}
                onPress={() => continueWithPhoto('Describe')}
              />
              <Button
                label="Search for it"
                icon="magnify"
                variant="secondary"
                onPress={() => continueWithPhoto('Search')}
              />
            </>
          ) : (
            <UnknownProductButtons barcode={barcode} />
          )}
          <Button
            label="Take another photo"
            variant="plain"
            onPress={onRetake}
          />
        </Card>
      )}
    </>
  );
}
