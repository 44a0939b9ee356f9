"""Builders of small ride files. Each holds a ride north at 8 m/s, one point a second."""

from datetime import UTC, datetime, timedelta

from pyfitparsernative import write_fit_bytes

from chainring.rides.metrics import RiderProfile, build_streams, calculate_metrics

START = datetime(2026, 6, 13, 8, 0, tzinfo=UTC)
PROFILE = RiderProfile(weight_kg=80, bike_kg=10, cda=0.32, crr=0.005, ftp_w=250, max_hr=200)
SECONDS = range(61)


def format_time(second, suffix="Z"):
    return (START + timedelta(seconds=second)).strftime("%Y-%m-%dT%H:%M:%S") + suffix


def calculate_lat(second):
    return 47 + second * 8 / 111_195.08


def analyze_ride(ride):
    streams = build_streams(ride.track, ride.events, PROFILE, ride.altitude_source)
    return calculate_metrics(streams, ride.events, PROFILE)


def create_gpx(segments=(SECONDS,), sport="cycling", creator="Phone", extensions=None):
    extensions = extensions or "<power>200</power><t:TrackPointExtension><t:hr>140</t:hr>" + (
        "<t:cad>90</t:cad></t:TrackPointExtension>"
    )
    body = "".join(
        "<trkseg>\n"
        + "".join(
            f'<trkpt lat="{calculate_lat(second)}" lon="9.5"><ele>450</ele>'
            f"<time>{format_time(second)}</time><extensions>{extensions}</extensions></trkpt>\n"
            for second in seconds
        )
        + "</trkseg>"
        for seconds in segments
    )
    return f"""<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="{creator}" xmlns="http://www.topografix.com/GPX/1/1"
 xmlns:t="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
<metadata><time>2020-01-01T00:00:00Z</time></metadata>
<trk><name>Malbun über Triesen</name><type>{sport}</type>{body}</trk></gpx>""".encode()


def create_tcx(laps=(SECONDS,), sport="Biking", has_positions=True):
    def format_point(second):
        position = (
            f"<Position><LatitudeDegrees>{calculate_lat(second)}</LatitudeDegrees>"
            "<LongitudeDegrees>9.5</LongitudeDegrees></Position>"
        )
        return (
            f"<Trackpoint><Time>{format_time(second)}</Time>{position * has_positions}"
            f"<AltitudeMeters>450</AltitudeMeters><DistanceMeters>{second * 8}</DistanceMeters>"
            "<HeartRateBpm><Value>140</Value></HeartRateBpm><Cadence>90</Cadence>"
            "<Extensions><x:TPX><x:Watts>200</x:Watts></x:TPX></Extensions></Trackpoint>\n"
        )

    body = "".join(
        f'<Lap StartTime="{format_time(seconds[0])}"><Cadence>1</Cadence>'
        f"<Track>{''.join(map(format_point, seconds))}</Track></Lap>"
        for seconds in laps
    )
    return f"""<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2"
 xmlns:x="http://www.garmin.com/xmlschemas/ActivityExtension/v2">
<Activities><Activity Sport="{sport}">{body}</Activity></Activities>
</TrainingCenterDatabase>""".encode()


def create_fit_message(message_type, second, **fields):
    known_fields = {name: value for name, value in fields.items() if value is not None}
    return {"message_type": message_type, "timestamp": format_time(second, ""), **known_fields}


def create_fit_records(seconds=SECONDS, **overrides):
    return [
        create_fit_message(
            "record",
            second,
            **{
                "position_lat": round(calculate_lat(second) * 2**31 / 180),
                "position_long": round(9.5 * 2**31 / 180),
                "altitude": 450.0,
                "speed": 8.0,
                "distance": second * 8.0,
                "heart_rate": 140,
                "cadence": 90,
                "power": 200,
            }
            | overrides,
        )
        for second in seconds
    ]


def create_fit_session(start_second=0, sport="cycling", **fields):
    start_time = format_time(start_second, "")
    return create_fit_message("session", start_second, start_time=start_time, sport=sport, **fields)


def create_fit(*messages, file_type="activity"):
    file_id = {"message_type": "file_id", "type": file_type, "manufacturer": "garmin"}
    return write_fit_bytes([file_id, *(messages or [*create_fit_records(), create_fit_session()])])
