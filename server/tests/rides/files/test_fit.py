import pytest
from fastcrc import crc16

from chainring.rides.files import RideFileError, read_rides
from tests.support.ride_files import (
    START,
    analyze_ride,
    create_fit,
    create_fit_message,
    create_fit_records,
    create_fit_session,
)


def create_timer_events(*intervals):
    return [
        create_fit_message("event", second, event="timer", event_type=event_type)
        for interval in intervals
        for second, event_type in zip(interval, ("start", "stop_all"), strict=True)
    ]


def remove_header_checksum(data):
    content = data[:12] + bytes(2) + data[14:-2]
    return content + crc16.arc(content).to_bytes(2, "little")


def analyze_fit(*messages):
    [ride] = read_rides(create_fit(*messages))
    return analyze_ride(ride)


def test_timer_events_become_pauses():
    events = create_timer_events((0, 20), (30, 60))

    metrics = analyze_fit(*create_fit_records(), *events, create_fit_session(total_timer_time=50))

    assert (metrics.duration_s, metrics.distance_m) == (50, 400)


def test_gap_is_a_pause_when_the_timer_time_excludes_it():
    records = create_fit_records([*range(21), *range(3600, 3621)])
    events = create_timer_events((0, 3620))

    assert analyze_fit(*records, *events, create_fit_session(total_timer_time=40)).duration_s == 40


def test_gap_is_a_tunnel_when_the_timer_time_includes_it():
    records = create_fit_records([*range(21), *range(100, 121)])
    events = create_timer_events((0, 120))

    metrics = analyze_fit(*records, *events, create_fit_session(total_timer_time=120))

    assert metrics.distance_m == pytest.approx(960, abs=0.1)


def test_records_with_equal_timestamps_are_merged():
    positions = create_fit_records(heart_rate=None)
    sensors = [create_fit_message("record", second, heart_rate=150) for second in range(61)]

    metrics = analyze_fit(*positions, *sensors)

    assert (metrics.avg_hr, metrics.distance_m) == (150, 480)


def test_speed_is_scaled_to_the_odometer():
    assert analyze_fit(*create_fit_records(speed=7.5)).distance_m == pytest.approx(480)


def test_sparse_speed_without_odometer_is_scaled_to_the_positions():
    records = create_fit_records(range(0, 61, 4), speed=7.5, distance=None)

    assert analyze_fit(*records).distance_m == pytest.approx(480, rel=0.005)


def test_speed_every_second_without_odometer_is_kept():
    records = create_fit_records(speed=7.5, distance=None)

    assert analyze_fit(*records).distance_m == pytest.approx(450)


def test_odometer_fills_in_missing_speed():
    moving_records = create_fit_records(range(30, 61), position_lat=None)
    records = create_fit_records(range(30), position_lat=None, speed=None)

    assert analyze_fit(*records, *moving_records).distance_m == pytest.approx(480)


def test_odometer_in_every_second_record_gives_the_distance():
    records = [
        *create_fit_records(range(0, 61, 2), position_lat=None, speed=None),
        *(create_fit_message("record", second, heart_rate=150) for second in range(1, 61, 2)),
    ]

    assert analyze_fit(*records).distance_m == pytest.approx(480)


def test_odometer_that_runs_back_and_forth_is_ignored():
    records = [
        record | {"distance": record["distance"] + 20 * (index % 2)}
        for index, record in enumerate(create_fit_records())
    ]

    assert analyze_fit(*records).distance_m == pytest.approx(480)


def test_developer_field_named_distance_is_not_the_odometer():
    definitions = [
        {"message_type": "developer_data_id", "developer_data_index": 0},
        {
            "message_type": "field_description",
            "developer_data_index": 0,
            "field_definition_number": 1,
            "fit_base_type_id": 2,
            "field_name": "distance",
        },
    ]
    records = [
        record | {"developer_field_1": index} for index, record in enumerate(create_fit_records())
    ]

    assert analyze_fit(*definitions, *records).distance_m == pytest.approx(480)


def test_heart_rate_of_zero_is_missing():
    assert analyze_fit(*create_fit_records(heart_rate=0)).avg_hr is None


def test_lap_messages_become_laps():
    laps = [create_fit_session(second) | {"message_type": "lap"} for second in (0, 15)]

    assert [lap.duration_s for lap in analyze_fit(*create_fit_records(), *laps).laps] == [15, 45]


def test_virtual_activity_is_flagged():
    data = create_fit(*create_fit_records(), create_fit_session(sub_sport="virtual_activity"))

    assert read_rides(data)[0].is_virtual


def test_triathlon_gives_only_its_bike_leg():
    sessions = [
        create_fit_session(second, sport)
        for second, sport in [(0, "swimming"), (10, "generic"), (20, "cycling"), (50, "running")]
    ]

    [ride] = read_rides(create_fit(*create_fit_records(), *sessions))

    assert (ride.start_s, len(ride.track)) == (START.timestamp() + 20, 30)


def test_other_sport_is_named():
    with pytest.raises(RideFileError, match="its sport is cross country skiing"):
        read_rides(create_fit(*create_fit_records(), create_fit_session(0, "cross_country_skiing")))


def test_course_is_refused_as_a_route():
    with pytest.raises(RideFileError, match="planned route"):
        read_rides(create_fit(file_type="course"))


@pytest.mark.parametrize(
    "data",
    [create_fit(), remove_header_checksum(create_fit())],
    ids=["with header checksum", "without"],
)
def test_wrong_checksum_is_damaged(data):
    with pytest.raises(RideFileError, match="damaged"):
        read_rides(data[:-1] + bytes([data[-1] ^ 1]))


def test_definition_that_panics_the_decoder_is_damaged():
    data = bytearray(create_fit())
    # The first definition's field count.
    data[19] = 127

    with pytest.raises(RideFileError, match="damaged"):
        read_rides(bytes(data))


def test_header_without_a_checksum_is_read():
    [ride] = read_rides(remove_header_checksum(create_fit()))

    assert len(ride.track) == 61


def test_chained_files_without_header_checksums_are_read():
    files = [create_fit(*create_fit_records(seconds)) for seconds in (range(30), range(30, 61))]

    [ride] = read_rides(b"".join(map(remove_header_checksum, files)))

    assert len(ride.track) == 61
