"""Web Mercator, scaled so that the world is the unit square with y pointing south."""

import numpy as np

from chainring.rides.metrics import FloatArray

MAX_LATITUDE_DEG = 85.05


def project_positions(positions: FloatArray) -> FloatArray:
    """Convert (lat, lon) rows to (x, y) rows."""
    lat = np.radians(positions[:, 0].clip(-MAX_LATITUDE_DEG, MAX_LATITUDE_DEG))
    return np.column_stack(
        (positions[:, 1] / 360 + 0.5, 0.5 - np.arcsinh(np.tan(lat)) / (2 * np.pi))
    )


def unproject_points(points: FloatArray) -> FloatArray:
    """Convert (x, y) rows to (lat, lon) rows."""
    lat = np.arctan(np.sinh((0.5 - points[:, 1]) * 2 * np.pi))
    return np.column_stack((np.degrees(lat), (points[:, 0] - 0.5) * 360))
