import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {FoodFormValues} from './foodForm';

/** With `barcode`, Photo and Describe create a food that is saved under that code. */
export type MealLogStackParams = {
  Review: undefined;
  Search: {text?: string} | undefined;
  Describe: {barcode?: string} | undefined;
  Scan: {barcode?: string} | undefined;
  Photo: {barcode?: string} | undefined;
  FoodForm: {
    values: Partial<FoodFormValues>;
    /** The own food to edit. Without it, the new food is also added to the meal. */
    foodId?: string;
    notice?: string;
  };
};

export type MealLogNavigation = NativeStackNavigationProp<MealLogStackParams>;
export type MealLogScreenProps<Name extends keyof MealLogStackParams> =
  NativeStackScreenProps<MealLogStackParams, Name>;
