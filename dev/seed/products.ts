/** Invented products. GS1 keeps the prefix 200 for in-store use, so no real product has these barcodes. */
export const DEMO_PRODUCTS = [
  {
    barcode: '2000000000015',
    name: 'Oat & Honey Ride Bar',
    brand: 'Col Foods',
    servingGrams: 50,
    per100g: {kcal: 392, carbG: 64, proteinG: 8, fatG: 11},
  },
  {
    barcode: '2000000000022',
    name: 'Citrus Energy Gel',
    brand: 'Col Foods',
    servingGrams: 40,
    per100g: {kcal: 250, carbG: 62, proteinG: 0, fatG: 0},
  },
  {
    barcode: '2000000000039',
    name: 'Berry Drink Mix',
    brand: 'Col Foods',
    servingGrams: 40,
    per100g: {kcal: 376, carbG: 94, proteinG: 0, fatG: 0},
  },
  {
    barcode: '2000000000046',
    name: 'Chocolate Recovery Milk',
    brand: 'Valley Dairy',
    servingGrams: 330,
    per100g: {kcal: 72, carbG: 9.5, proteinG: 6, fatG: 1.1},
  },
  {
    barcode: '2000000000053',
    name: 'Vanilla Skyr',
    brand: 'Valley Dairy',
    servingGrams: 150,
    per100g: {kcal: 76, carbG: 8.6, proteinG: 9.8, fatG: 0.2},
  },
  {
    barcode: '2000000000060',
    name: 'Maple Pecan Granola',
    brand: 'Hill Mill',
    servingGrams: 45,
    per100g: {kcal: 452, carbG: 60, proteinG: 10, fatG: 18},
  },
];
