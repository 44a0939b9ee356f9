import {FormikProvider, useFormik} from 'formik';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import uuid from 'react-native-uuid';
import {lazy} from 'yup';
import {
  Banner,
  Button,
  Card,
  ConfirmSheet,
  FormTextField,
  ListRow,
  Row,
  SegmentedControl,
} from '../../../components';
import {FormLayout} from '../../../components/FormLayout';
import {usePreferences} from '../../../hooks/usePreferences';
import {getErrorText} from '../../../services/apiError';
import {useDeleteOwnFood, useSaveOwnFood} from '../../../services/food.api';
import {NUTRIENTS} from '../nutrients';
import {convertFood} from './draftItem';
import {
  createFoodSchema,
  createFoodUpload,
  EMPTY_FOOD_FORM,
  MAX_FOOD_NAME_LENGTH,
} from './foodForm';
import {useMealLog} from './MealLogContext';
import type {MealLogScreenProps} from './types';

const BASIS_OPTIONS = [
  {value: '100g', label: 'Per 100 g'},
  {value: 'serving', label: 'Per serving'},
] as const;

/** The server pads a code to 14 digits, and a packet shows 13 or fewer. */
function formatBarcode(barcode: string): string {
  return barcode.length === 14 ? barcode.replace(/^0{6}|^0{1,2}/, '') : barcode;
}

export function FoodFormScreen({
  route,
}: MealLogScreenProps<'FoodForm'>): ReactElement {
  const {values: initialValues, foodId, notice} = route.params;
  const {foodUnit} = usePreferences();
  const {addItems} = useMealLog();
  const saveFood = useSaveOwnFood();
  const deleteFood = useDeleteOwnFood();
  const [id] = useState(() => foodId ?? uuid.v4());
  const [isDeleting, setIsDeleting] = useState(false);

  const formik = useFormik({
    initialValues: {...EMPTY_FOOD_FORM, ...initialValues},
    validationSchema: lazy(values => createFoodSchema(values, foodUnit)),
    onSubmit(values) {
      saveFood.mutate(
        {id, ...createFoodUpload(values, foodUnit)},
        {
          onSuccess(food) {
            if (foodId === undefined) {
              addItems(
                [convertFood(food, foodUnit)],
                food.barcode ? 'barcode' : 'search',
              );
            }
          },
        },
      );
    },
  });
  const {barcode, basis} = formik.values;

  return (
    <FormikProvider value={formik}>
      <FormLayout
        title={foodId === undefined ? 'New food' : 'Edit food'}
        mutation={deleteFood.isSuccess ? deleteFood : saveFood}>
        <Card>
          {notice ? <Banner tone="primary" message={notice} /> : null}
          <FormTextField
            name="name"
            label="Name"
            maxLength={MAX_FOOD_NAME_LENGTH}
          />
          <FormTextField
            name="brand"
            label="Brand (optional)"
            maxLength={MAX_FOOD_NAME_LENGTH}
          />
          <FormTextField
            name="servingSize"
            label={
              basis === '100g' ? 'Serving size (optional)' : 'Serving size'
            }
            unit={foodUnit}
            keyboardType="decimal-pad"
          />
          {barcode ? (
            <ListRow
              icon="barcode"
              title={formatBarcode(barcode)}
              subtitle="Scanning this code finds this food"
            />
          ) : null}
        </Card>
        <Card title="Nutrition">
          <SegmentedControl
            label="The figures are"
            options={BASIS_OPTIONS}
            value={basis}
            onChange={value => void formik.setFieldValue('basis', value)}
          />
          <Row align="flex-start" style={styles.nutrients}>
            {NUTRIENTS.map(({key, label, unit}) => (
              <FormTextField
                key={key}
                name={key}
                label={label}
                unit={unit}
                keyboardType="decimal-pad"
                style={styles.nutrient}
              />
            ))}
          </Row>
        </Card>
        {foodId !== undefined && (
          <Button
            label="Delete food"
            variant="destructive"
            onPress={() => setIsDeleting(true)}
          />
        )}
        <ConfirmSheet
          isVisible={isDeleting}
          title="Delete this food?"
          message="Meals you’ve already logged stay as they are."
          confirmLabel="Delete"
          isLoading={deleteFood.isPending}
          error={deleteFood.error ? getErrorText(deleteFood.error) : undefined}
          onConfirm={() => deleteFood.mutate(id)}
          onCancel={() => setIsDeleting(false)}
        />
      </FormLayout>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  nutrients: {flexWrap: 'wrap'},
  nutrient: {flexBasis: '40%', flexGrow: 1},
});
