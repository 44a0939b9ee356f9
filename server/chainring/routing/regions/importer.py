"""Builds a region beside the running server, then publishes it in one atomic step."""

import hashlib
import json
import re
import shutil
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

from chainring.routing.regions import catalog
from chainring.routing.regions.graph import build_graph
from chainring.routing.regions.programs import RegionBuildError
from chainring.routing.regions.tile_pack import build_tile_pack, read_bounds

REGION_ID = re.compile(r"[a-z0-9][a-z0-9-]{0,62}")
BUILDS_DIRECTORY_NAME = ".builds"
VERSION_LENGTH = 16


@dataclass(frozen=True)
class RegionSource:
    id: str
    name: str
    extract_path: Path
    hgt_paths: Sequence[Path] = ()
    sea_path: Path | None = None


def build_region(source: RegionSource, directory: Path, report: Callable[[str], None]) -> None:
    pack_path = directory / catalog.TILE_PACK_FILENAME
    report("[1/3] Building the tile pack")
    build_tile_pack(source.extract_path, pack_path, source.sea_path)
    report(f"[2/3] Building the routing graph (elevation tiles: {len(source.hgt_paths)})")
    build_graph(source.extract_path, directory / catalog.GRAPH_DIRECTORY_NAME, source.hgt_paths)
    report("[3/3] Writing the manifest")
    with pack_path.open("rb") as file:
        digest = hashlib.file_digest(file, "sha256").hexdigest()
    manifest = {
        "id": source.id,
        "name": source.name,
        "version": digest[:VERSION_LENGTH],
        "bounds": read_bounds(pack_path),
        "size_bytes": pack_path.stat().st_size,
        "has_elevation": bool(source.hgt_paths),
    }
    (directory / catalog.MANIFEST_FILENAME).write_text(json.dumps(manifest, indent=2) + "\n")


def import_region(
    source: RegionSource, regions_directory: Path, report: Callable[[str], None]
) -> catalog.Region:
    """Add or replace a region. A failed import leaves the published regions as they were."""
    if not REGION_ID.fullmatch(source.id):
        raise RegionBuildError(f"id must match {REGION_ID.pattern}, got {source.id!r}")
    directory = regions_directory.resolve() / BUILDS_DIRECTORY_NAME / source.id / uuid4().hex
    directory.mkdir(parents=True)
    try:
        build_region(source, directory, report)
    except BaseException:
        shutil.rmtree(directory)
        raise
    _publish_build(directory, regions_directory.resolve() / source.id)
    return catalog.load_region(directory)


def _publish_build(directory: Path, link: Path) -> None:
    # Requests in flight can still be reading the previous build, so it stays until the next import.
    previous_directory = link.resolve()
    new_link = directory.with_suffix(".link")
    new_link.symlink_to(directory.relative_to(link.parent))
    new_link.replace(link)
    for manifest_path in directory.parent.glob(f"*/{catalog.MANIFEST_FILENAME}"):
        if manifest_path.parent not in (directory, previous_directory):
            shutil.rmtree(manifest_path.parent)
