from collections import Counter
from pathlib import Path

import click
from flask.cli import AppGroup

from chainring.foods.loading import load_bundled_foods, upsert_products
from chainring.foods.product_files import ProductFileError, read_products

cli = AppGroup("foods", help="Fill the food tables.")


@cli.command("load")
def load_foods() -> None:
    """Load the bundled foods. Run it after each `db upgrade`."""
    click.echo(f"Loaded {load_bundled_foods()} foods")


@cli.command("import-products")
@click.argument("path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def import_products(path: Path) -> None:
    """Import an Open Food Facts export (.jsonl, .csv, or either as .gz) or USDA Branded (.zip)."""
    counts: Counter[str] = Counter()
    try:
        upsert_products(read_products(path, counts))
    except ProductFileError as error:
        raise click.ClickException(f"{path} {error}. Nothing was imported.") from error
    imported_count = counts.pop("imported", 0)
    click.echo(f"Imported {imported_count} rows, skipped {counts.total()}")
    for reason, row_count in counts.most_common():
        click.echo(f"  {row_count} {reason}")
    if not imported_count:
        raise click.ClickException(f"{path} has no usable product")
