import gzip
import re
from codecs import BOM_UTF8
from contextlib import suppress

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from chainring.rides.files import RideFileError, limits, read_rides, reader
from tests.support.ride_files import START, analyze_ride, create_fit, create_gpx, create_tcx

FILES = {"fit": create_fit(), "gpx": create_gpx(), "tcx": create_tcx()}
XML_VARIANTS = {
    "byte order mark": lambda data: BOM_UTF8 + data,
    "leading whitespace": lambda data: b"  \r\n " + data,
    "byte order mark and whitespace": lambda data: BOM_UTF8 + b"\n" + data,
    "CRLF": lambda data: data.replace(b"\n", b"\r\n"),
    "UTF-16": lambda data: data.decode().replace("UTF-8", "UTF-16").encode("utf-16"),
    "Latin-1": lambda data: data.decode().replace("UTF-8", "ISO-8859-1").encode("latin-1"),
    "prefixed namespace": lambda data: re.sub(rb"<(/?)(\w+[ >])", rb"<\1a:\2", data).replace(
        b"xmlns=", b"xmlns:a="
    ),
    "no namespace": lambda data: re.sub(rb' xmlns="[^"]*"', b"", data),
    "undeclared prefix": lambda data: re.sub(rb' xmlns:\w+="[^"]*"', b"", data),
    "padded values": lambda data: re.sub(rb">([\d:.TZ-]+)<", rb">\n  \1\n<", data),
    "time offset": lambda data: re.sub(rb"T08(:\d\d:\d\d)Z", rb"T10\1.000+02:00", data),
    "time without offset": lambda data: data.replace(b"Z<", b"<"),
}


def get_error(data):
    with pytest.raises(RideFileError) as error_info:
        read_rides(data)
    return error_info.value


@pytest.mark.parametrize("file_format", FILES)
def test_each_format_gives_the_same_ride(file_format):
    [ride] = read_rides(FILES[file_format])

    metrics = analyze_ride(ride)
    assert (ride.start_s, ride.power_source) == (START.timestamp(), "measured")
    assert (metrics.duration_s, metrics.distance_m) == (60, pytest.approx(480))
    assert (metrics.np_w, metrics.avg_hr, metrics.avg_cadence) == (200, 140, 90)


@pytest.mark.parametrize("file_format", FILES)
def test_gzipped_file_is_read(file_format):
    [ride] = read_rides(gzip.compress(FILES[file_format]))

    assert len(ride.track) == 61


@pytest.mark.parametrize("file_format", ["gpx", "tcx"])
@pytest.mark.parametrize("variant", XML_VARIANTS)
def test_xml_variant_reads_like_the_clean_file(file_format, variant):
    [expected] = read_rides(FILES[file_format])

    [ride] = read_rides(XML_VARIANTS[variant](FILES[file_format]))

    assert (ride.title, ride.start_s) == (expected.title, expected.start_s)
    assert analyze_ride(ride) == analyze_ride(expected)


@pytest.mark.parametrize("data", [*FILES.values(), gzip.compress(FILES["gpx"])], ids=[*FILES, "gz"])
def test_truncated_file_is_damaged(data):
    assert get_error(data[: len(data) // 2]).code == "damaged"


def test_truncated_file_with_an_undeclared_prefix_is_damaged():
    data = XML_VARIANTS["undeclared prefix"](FILES["gpx"])

    assert get_error(data[: data.rindex(b"<trkpt")]).code == "damaged"


def test_empty_file_is_named_as_empty():
    assert get_error(b"").message == "This file is empty."


@pytest.mark.parametrize("data", [b"date,distance\n", b"<kml/>", b"\xff\xd8\xff\xe0"])
def test_other_format_is_unsupported(data):
    assert get_error(data).code == "unsupported_format"


@pytest.mark.parametrize("file_format", FILES)
def test_point_count_over_the_limit_is_refused(file_format, monkeypatch):
    monkeypatch.setattr(limits, "MAX_POINT_COUNT", 60)

    assert get_error(FILES[file_format]).code == "too_many_points"


def test_unpacked_size_over_the_limit_is_refused(monkeypatch):
    monkeypatch.setattr(reader, "MAX_FILE_BYTES", 5_000)

    assert get_error(gzip.compress(FILES["gpx"])).code == "too_large"


@settings(derandomize=True, max_examples=200, deadline=None, database=None)
@given(st.sampled_from(list(FILES.values())), st.floats(0, 1), st.binary(min_size=1, max_size=4))
def test_corrupted_file_is_read_or_refused(data, position, replacement):
    index = int(position * len(data))
    corrupted_data = data[:index] + replacement + data[index + len(replacement) :]

    with suppress(RideFileError):
        assert analyze_ride(read_rides(corrupted_data)[0]).duration_s > 0
