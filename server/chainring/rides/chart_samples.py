"""A ride's streams, reduced to what a phone's chart can show."""

import math

import numpy as np
from numpy.typing import NDArray

from chainring.rides.metrics import FloatArray, RideStreams

MAX_SAMPLE_COUNT = 400


def downsample_streams(streams: RideStreams) -> dict[str, list[float | None]]:
    """Return columns of equal length, from timer offset 0 to the ride's duration.

    Position and altitude are those at each offset. The rest are means of the seconds around it.
    """
    duration_s = len(streams)
    indices = np.linspace(0, duration_s - 1, min(duration_s, MAX_SAMPLE_COUNT)).round().astype(int)
    offsets_s = np.where(indices == duration_s - 1, duration_s, indices)
    bucket_starts = (np.append(0, indices)[:-1] + indices + 1) // 2
    distance_m = np.append(0, np.cumsum(streams.speed_ms))
    return {
        "time_s": offsets_s.tolist(),
        "distance_m": _round_values(distance_m[offsets_s], 1),
        "lat": _round_values(streams.lat[indices], 6),
        "lon": _round_values(streams.lon[indices], 6),
        "alt_m": _round_values(streams.alt_m[indices], 1),
        "speed_ms": _round_values(_average_buckets(streams.speed_ms, bucket_starts), 2),
        "power_w": _round_values(_average_buckets(streams.power_w, bucket_starts), 0),
        "hr": _round_values(_average_buckets(streams.hr, bucket_starts), 0),
        "cadence": _round_values(_average_buckets(streams.cadence, bucket_starts), 0),
    }


def _average_buckets(values: FloatArray, bucket_starts: NDArray[np.int_]) -> FloatArray:
    sums = np.add.reduceat(np.nan_to_num(values), bucket_starts)
    counts = np.add.reduceat(~np.isnan(values), bucket_starts, dtype=int)
    means: FloatArray = np.divide(sums, counts, out=np.full(len(sums), np.nan), where=counts > 0)
    return means


def _round_values(values: FloatArray, decimal_count: int) -> list[float | None]:
    return [None if math.isnan(value) else value for value in values.round(decimal_count).tolist()]
