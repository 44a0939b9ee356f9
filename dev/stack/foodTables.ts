import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {DEMO_PRODUCTS} from '../seed/products';

type RunFlask = (args: string[]) => Promise<void>;

/** Loads the bundled foods and the demo products with the operator's own commands. */
export async function fillFoodTables(runFlask: RunFlask): Promise<void> {
  await Promise.all([runFlask(['foods', 'load']), importProducts(runFlask)]);
}

async function importProducts(runFlask: RunFlask): Promise<void> {
  const directory = await mkdtemp(join(tmpdir(), 'chainring-products-'));
  const path = join(directory, 'products.jsonl');
  try {
    await writeFile(path, DEMO_PRODUCTS.map(formatExportLine).join('\n'));
    await runFlask(['foods', 'import-products', path]);
  } finally {
    await rm(directory, {recursive: true});
  }
}

/** One line of Open Food Facts' JSONL export. */
function formatExportLine(product: (typeof DEMO_PRODUCTS)[number]): string {
  return JSON.stringify({
    code: product.barcode,
    product_name: product.name,
    brands: product.brand,
    serving_quantity: product.servingGrams,
    nutriments: {
      'energy-kcal_100g': product.per100g.kcal,
      carbohydrates_100g: product.per100g.carbG,
      proteins_100g: product.per100g.proteinG,
      fat_100g: product.per100g.fatG,
    },
  });
}
