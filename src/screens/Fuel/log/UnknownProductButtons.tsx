import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../../components';
import {showNewFoodForm} from './navigation';
import type {MealLogNavigation} from './types';

/** The ways to save a food under `barcode` without a photo of its label. */
export function UnknownProductButtons({
  barcode,
}: {
  barcode: string;
}): ReactElement {
  const navigation = useNavigation<MealLogNavigation>();
  return (
    <>
      <Button
        label="Describe the food"
        icon="text"
        variant="secondary"
        onPress={() => navigation.push('Describe', {barcode})}
      />
      <Button
        label="Type the label in"
        icon="pencil-outline"
        variant="secondary"
        onPress={() => showNewFoodForm(navigation, {values: {barcode}})}
      />
    </>
  );
}
