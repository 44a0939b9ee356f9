import gzip
from io import BytesIO
from zipfile import ZIP_STORED

import pytest

from chainring.rides.files import RideFileError, limits, read_upload
from tests.support.imports import create_zip
from tests.support.ride_files import create_fit, create_gpx, create_tcx

STRAVA_INDEX = "Activity Name,Activity Type,Filename\r\n{},{},activities/1.gpx.gz\r\n"


def create_strava_export(title, sport):
    return create_zip(
        {
            "activities.csv": STRAVA_INDEX.format(title, sport),
            "activities/1.gpx.gz": gzip.compress(create_gpx(sport="")),
        }
    )


def read_results(data):
    return list(read_upload(BytesIO(data), "upload"))


def read_outcomes(data):
    return {
        result.filename: result.outcome.code
        if isinstance(result.outcome, RideFileError)
        else "ride"
        for result in read_results(data)
    }


def test_single_file_is_one_result():
    assert read_outcomes(create_fit()) == {"upload": "ride"}


def test_refused_single_file_is_a_result():
    assert read_outcomes(b"text") == {"upload": "unsupported_format"}


def test_damaged_entry_does_not_stop_the_others():
    files = {"a.FIT": create_fit(), "b.fit": create_fit()[:-9], "c.tcx": create_tcx()}

    assert read_outcomes(create_zip(files)) == {
        "a.FIT": "ride",
        "b.fit": "damaged",
        "c.tcx": "ride",
    }


def test_entry_with_wrong_checksum_is_damaged():
    data = create_zip({"a.gpx": create_gpx()}, ZIP_STORED).replace(b"Malbun", b"Malbon")

    assert read_outcomes(data) == {"a.gpx": "damaged"}


def test_files_that_are_not_activities_are_skipped():
    files = {
        "media/photo.jpg": b"\xff\xd8",
        "__MACOSX/._ride.fit": b"\x00\x05",
        "steps.fit": create_fit(file_type="monitoring_b"),
        "ride.fit": create_fit(),
    }

    assert read_outcomes(create_zip(files)) == {"ride.fit": "ride"}


def test_nested_zip_is_read():
    data = create_zip({"DI_CONNECT/Part1.zip": create_zip({"ride.fit": create_fit()})})

    assert read_outcomes(data) == {"ride.fit": "ride"}


def test_progress_includes_nested_entries():
    nested_data = create_zip({"a.fit": create_fit(), "b.fit": create_fit()})

    results = read_results(create_zip({"part.zip": nested_data, "c.fit": create_fit()}))

    assert [result.progress for result in results] == [0.25, 0.5, 1]


def test_strava_index_gives_the_title():
    [result] = read_results(create_strava_export('"Coffee, cake"', "Ride"))

    assert result.outcome.title == "Coffee, cake"


def test_strava_index_flags_a_virtual_ride():
    [result] = read_results(create_strava_export("Watopia", "Virtual Ride"))

    assert result.outcome.is_virtual


def test_strava_index_identifies_another_sport():
    assert read_outcomes(create_strava_export("Lunch", "Run")) == {
        "activities/1.gpx.gz": "other_sport"
    }


def test_zip_without_activities_is_refused():
    assert read_outcomes(create_zip({"photo.jpg": b""})) == {"upload": "not_activity"}


def test_truncated_zip_is_damaged():
    assert read_outcomes(create_zip({"a.fit": create_fit()})[:-30]) == {"upload": "damaged"}


def test_password_protected_entry_is_named():
    data = bytearray(create_zip({"a.fit": create_fit()}))
    # The flags are at offset 8 of the central directory's entry.
    data[data.rindex(b"PK\x01\x02") + 8] |= 1

    assert read_outcomes(bytes(data)) == {"a.fit": "encrypted"}


@pytest.mark.parametrize(
    "limit", ["MAX_UPLOAD_BYTES", "MAX_UNPACKED_UPLOAD_BYTES", "MAX_ARCHIVE_ENTRY_COUNT"]
)
def test_zip_over_a_limit_is_refused_before_any_entry(limit, monkeypatch):
    monkeypatch.setattr(limits, limit, 1)

    data = create_zip({"a.fit": create_fit(), "b.fit": create_fit()})

    assert read_outcomes(data) == {"upload": "too_large"}


def test_gzipped_entries_count_toward_the_unpacked_limit(monkeypatch):
    monkeypatch.setattr(limits, "MAX_UNPACKED_UPLOAD_BYTES", 1.5 * len(create_gpx()))
    entry_data = gzip.compress(create_gpx())

    data = create_zip({"a.gpx.gz": entry_data, "b.gpx.gz": entry_data, "c.gpx.gz": entry_data})

    assert read_outcomes(data) == {"a.gpx.gz": "ride", "upload": "too_large"}


def test_zip_nested_too_deep_is_refused():
    data = create_zip({"ride.fit": create_fit()})
    for _ in range(3):
        data = create_zip({"part.zip": data})

    assert read_outcomes(data) == {"part.zip": "too_large"}
