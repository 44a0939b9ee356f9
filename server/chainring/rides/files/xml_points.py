"""Streaming of XML ride files, shared by the GPX and TCX readers."""

import re
from codecs import BOM_UTF8
from collections.abc import Iterator, Mapping
from datetime import UTC, datetime
from io import BytesIO
from typing import cast

import numpy as np
from lxml import etree

from chainring.rides.files.activity import VALID_RANGES, clean_label
from chainring.rides.files.errors import RideFileError
from chainring.rides.files.limits import check_point_count
from chainring.rides.metrics import FloatArray

type Element = etree._Element

COLUMN_NAMES = ("time_s", "distance_m", *VALID_RANGES)


def read_root(data: bytes) -> Element | None:
    """Return the root element with its attributes, or None when data is not XML."""
    try:
        root: Element = next(_parse(data, "start", None))[1]
    except etree.XMLSyntaxError:
        return None
    return root


def iterate_elements(data: bytes, *names: str) -> Iterator[Element]:
    """Yield each element with one of the local names once it is complete, in any namespace."""
    parser = _parse(data, "end", [f"{{*}}{name}" for name in names])
    try:
        for _, element in parser:
            yield element
    except etree.XMLSyntaxError as error:
        # Some converters use a prefix that they never declare. lxml reports it after the last
        # element, so nothing is lost.
        if {entry.type_name for entry in parser.error_log} == {"NS_ERR_UNDEFINED_NAMESPACE"}:
            return
        raise RideFileError(
            "damaged", f"This file is damaged or cut off at line {error.lineno}. Export it again."
        ) from error


def get_local_name(element: Element) -> str:
    return element.tag.rpartition("}")[2]


def parse_time(text: str) -> float:
    """Return Unix time. GPX and TCX times without an offset are UTC."""
    try:
        time = datetime.fromisoformat(text.strip())
    except ValueError as error:
        raise RideFileError("damaged", f"“{clean_label(text)}” is not a valid time.") from error
    return (time if time.tzinfo else time.replace(tzinfo=UTC)).timestamp()


class PointCollector:
    """Collects the values of point elements as columns, and frees each element after use."""

    def __init__(self, column_names: Mapping[str, str]) -> None:
        """column_names maps the lower-case local name of an element to its column."""
        self._column_names = column_names
        self._column_indices: dict[str, int | None] = {}
        self._rows: list[list[float]] = []
        self._total_point_count = 0

    def __len__(self) -> int:
        return len(self._rows)

    def add_point(self, point: Element) -> None:
        self._total_point_count += 1
        check_point_count(self._total_point_count)
        row = [np.nan] * len(COLUMN_NAMES)
        values = [(element.tag, element.text) for element in point.iterdescendants()]
        values += cast("list[tuple[str, str]]", point.items())
        for tag, text in values:
            if tag not in self._column_indices:
                self._column_indices[tag] = self._find_column_index(tag)
            index = self._column_indices[tag]
            if index is None or not text or text.isspace():
                continue
            try:
                row[index] = float(text) if index else parse_time(text)
            except ValueError as error:
                raise RideFileError(
                    "damaged",
                    f"“{clean_label(text)}” near line {point.sourceline} is not a number.",
                ) from error
        self._rows.append(row)
        point.clear()

    def take_columns(self) -> dict[str, FloatArray]:
        """Return the points added since the last call."""
        table = np.array(self._rows).reshape(-1, len(COLUMN_NAMES))
        self._rows = []
        return dict(zip(COLUMN_NAMES, table.T, strict=True))

    def _find_column_index(self, tag: object) -> int | None:
        # The tag of an unresolved entity is a function, not a string.
        name = self._column_names.get(re.split("[}:]", str(tag))[-1].lower())
        return None if name is None else COLUMN_NAMES.index(name)


def _parse(data: bytes, event: str, tags: list[str] | None) -> etree.iterparse:
    # Strava's TCX exports start with spaces, which XML forbids before the declaration.
    return etree.iterparse(
        BytesIO(data.removeprefix(BOM_UTF8).lstrip()),
        events=(event,),
        tag=tags,
        resolve_entities=False,
        load_dtd=False,
        no_network=True,
        remove_blank_text=True,
        remove_comments=True,
    )
