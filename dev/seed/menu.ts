import {scaleMacros} from '../../src/services/macros';
import type {MealItem} from '../../src/services/mealCache';

type Per100g = [kcal: number, carbG: number, proteinG: number, fatG: number];

/** The values are typical ones, rounded, and serve only as demo data. */
function createItem(
  name: string,
  [kcal, carbG, proteinG, fatG]: Per100g,
  quantity: number,
  label: string,
  portionGrams: number,
): MealItem {
  const per100g = {kcal, carbG, proteinG, fatG};
  const grams = quantity * portionGrams;
  return {
    name,
    grams,
    ...scaleMacros(per100g, grams / 100),
    per100g,
    portions: [{label, grams: portionGrams}],
    portionLabel: label,
  };
}

const BANANA = createItem('Banana', [89, 23, 1.1, 0.3], 1, 'medium', 118);
const RICE = createItem('Rice', [130, 28, 2.7, 0.3], 1.5, 'cup', 158);
const BREAD = createItem('Wholemeal bread', [252, 43, 12, 3.5], 2, 'slice', 36);

export const PORRIDGE = [
  createItem('Oats', [379, 68, 13, 6.5], 1, 'cup', 81),
  BANANA,
  createItem('Milk', [50, 4.8, 3.3, 2], 1, 'cup', 244),
];
export const EGGS_ON_TOAST = [
  createItem('Egg', [143, 0.7, 13, 9.5], 2, 'large', 50),
  BREAD,
  createItem('Orange juice', [45, 10, 0.7, 0.2], 1, 'glass', 250),
];
export const CHICKEN_AND_RICE = [
  createItem('Chicken breast', [165, 0, 31, 3.6], 1, 'fillet', 140),
  RICE,
  createItem('Broccoli', [35, 7.2, 2.4, 0.4], 1, 'cup', 156),
];
export const SOUP = [
  createItem('Lentil soup', [60, 9, 3.8, 1], 1, 'bowl', 400),
  BREAD,
];
export const PASTA = [
  createItem('Spaghetti', [158, 31, 5.8, 0.9], 2, 'cup', 140),
  createItem('Tomato sauce', [50, 8, 1.4, 1.6], 0.5, 'cup', 260),
  createItem('Parmesan', [420, 14, 28, 28], 3, 'tbsp', 5),
];
export const SALMON = [
  createItem('Salmon', [206, 0, 22, 12], 1, 'fillet', 140),
  createItem('Potatoes', [87, 20, 1.9, 0.1], 2, 'medium', 150),
];
export const YOGURT = [
  createItem('Greek yogurt', [73, 3.9, 10, 1.9], 1, 'pot', 170),
  createItem('Honey', [304, 82, 0.3, 0], 1, 'tbsp', 21),
];
export const RIDE_FOOD = [
  createItem('Energy bar', [370, 66, 9, 7], 1, 'bar', 60),
  createItem('Sports drink', [26, 6.4, 0, 0], 1, 'bottle', 600),
  BANANA,
];

/** A valid EAN-13 that neither a demo product nor a real one has. */
export const UNKNOWN_BARCODE = '2000000000008';
