from pathlib import Path

import click
from flask.cli import AppGroup

from chainring.routing.region_service import get_regions_directory
from chainring.routing.regions.importer import RegionSource, import_region
from chainring.routing.regions.programs import RegionBuildError

cli = AppGroup("regions", help="Manage the regions that have routing and offline maps.")

EXISTING_FILE = click.Path(exists=True, dir_okay=False, path_type=Path)


@cli.command("import")
@click.argument("extract_path", type=EXISTING_FILE)
@click.argument("hgt_paths", type=EXISTING_FILE, nargs=-1)
@click.option("--id", "region_id", help="Default: the extract's filename without extensions.")
@click.option("--name", help="The name that riders see. Default: the id in title case.")
@click.option("--sea", "sea_path", type=EXISTING_FILE, help="A WGS 84 shapefile of sea polygons.")
def import_region_command(
    extract_path: Path,
    hgt_paths: tuple[Path, ...],
    region_id: str | None,
    name: str | None,
    sea_path: Path | None,
) -> None:
    """Add or replace a region from an .osm.pbf extract and optional .hgt or .hgt.zip tiles."""
    region_id = region_id or extract_path.name.split(".")[0].lower().removesuffix("-latest")
    name = name or region_id.replace("-", " ").title()
    source = RegionSource(region_id, name, extract_path, hgt_paths, sea_path)
    try:
        region = import_region(source, get_regions_directory(), click.echo)
    except RegionBuildError as error:
        raise click.ClickException(str(error)) from error
    click.echo(f"Published {region.name}; its tile pack has {region.size_bytes / 1e6:.1f} MB")
