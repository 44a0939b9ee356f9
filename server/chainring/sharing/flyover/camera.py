"""The perspective camera, and its flight: a descent, the route, and a closing overview."""

import math
from dataclasses import dataclass
from functools import cached_property

import numpy as np
from scipy.ndimage import gaussian_filter1d

from chainring.rides.metrics import FloatArray
from chainring.sharing.flyover.canvas import HEIGHT_PX, WIDTH_PX, calculate_easing
from chainring.sharing.flyover.route import Route

FRAME_RATE = 30
DURATION_S = 15
# The first frame is the clip's thumbnail, so it shows the whole ride, which then rewinds.
REWIND_S = (0.5, 1.4)
DESCENT_S = (0.7, 2.4)
TRAVEL_S = (1.7, 12.3)
PULLBACK_S = (11.4, 13.4)
ACCELERATION_S = 0.9

FOCAL_LENGTH_PX = 1050
CENTER_PX = (WIDTH_PX / 2, HEIGHT_PX * 0.52)
# Below the horizontal.
FOLLOW_PITCH_RAD = math.radians(31)
OVERVIEW_PITCH_RAD = math.radians(42)
TARGET_SMOOTHING_S = 0.35
HEADING_SMOOTHING_S = 1.1
MAX_TURN_RAD_PER_S = math.radians(32)
ORBIT_RAD_PER_S = math.radians(3)
# Seen from the end, the route's profile would have no width.
OVERVIEW_SKEW_RAD = math.radians(28)
OVERVIEW_SIZE_PX = (580, 560)
FIT_ITERATION_COUNT = 12


@dataclass(frozen=True, eq=False)
class Camera:
    target: FloatArray
    distance_m: float
    heading_rad: float
    pitch_rad: float

    @cached_property
    def matrix(self) -> FloatArray:
        """The 3×4 projection matrix, whose third row gives the depth in metres."""
        sin_heading, cos_heading = math.sin(self.heading_rad), math.cos(self.heading_rad)
        sin_pitch, cos_pitch = math.sin(self.pitch_rad), math.cos(self.pitch_rad)
        right = (cos_heading, -sin_heading, 0)
        down = (-sin_heading * sin_pitch, -cos_heading * sin_pitch, -cos_pitch)
        forward = (sin_heading * cos_pitch, cos_heading * cos_pitch, -sin_pitch)
        rotation = np.array([right, down, forward])
        position = self.target - self.distance_m * rotation[2]
        intrinsics = np.array(
            [(FOCAL_LENGTH_PX, 0, CENTER_PX[0]), (0, FOCAL_LENGTH_PX, CENTER_PX[1]), (0, 0, 1)]
        )
        matrix: FloatArray = intrinsics @ np.column_stack((rotation, -rotation @ position))
        return matrix

    def project_points(self, points: FloatArray) -> tuple[FloatArray, FloatArray]:
        """Return the pixels of `points`, and their depths as multiples of the target's."""
        projected = points @ self.matrix[:, :3].T + self.matrix[:, 3]
        depths_m = projected[:, 2]
        return projected[:, :2] / np.maximum(depths_m, 1)[:, None], depths_m / self.distance_m


@dataclass(frozen=True)
class Shot:
    time_s: float
    progress: float
    camera: Camera


def plan_shots(route: Route) -> list[Shot]:
    """Return the shot of each frame."""
    time_s = np.arange(DURATION_S * FRAME_RATE) / FRAME_RATE
    progress = _calculate_progress(time_s)
    poses = _follow_route(route, progress)
    for weights, frame_index in (
        (1 - calculate_easing(time_s, *DESCENT_S), 0),
        (calculate_easing(time_s, *PULLBACK_S), -1),
    ):
        overview = _fit_overview(route, _find_overview_heading(route, poses[frame_index, 4]))
        orbit = np.tile(overview, (len(time_s), 1))
        orbit[:, 4] += ORBIT_RAD_PER_S * (time_s - time_s[frame_index])
        poses += (orbit - poses) * weights[:, None]
    drawn_progress = progress + 1 - calculate_easing(time_s, *REWIND_S)
    return [
        Shot(float(time_s[index]), float(drawn_progress[index]), _create_camera(pose))
        for index, pose in enumerate(poses)
    ]


def _create_camera(pose: FloatArray) -> Camera:
    """A pose is the target's three coordinates, the distance, the heading and the pitch."""
    return Camera(pose[:3], *pose[3:].tolist())


def _calculate_progress(time_s: FloatArray) -> FloatArray:
    start_s, end_s = TRAVEL_S
    speeds = calculate_easing(time_s, start_s, start_s + ACCELERATION_S)
    distances = np.cumsum(speeds - calculate_easing(time_s, end_s - ACCELERATION_S, end_s))
    progress: FloatArray = distances / distances[-1]
    return progress


def _smooth_frames(values: FloatArray, sigma_s: float) -> FloatArray:
    smoothed: FloatArray = gaussian_filter1d(values, sigma_s * FRAME_RATE, axis=0, mode="nearest")
    return smoothed


def _follow_route(route: Route, progress: FloatArray) -> FloatArray:
    riders = route.interpolate_values(route.points, progress)
    targets = _smooth_frames(riders, TARGET_SMOOTHING_S)
    # Far enough that the ground does not rush by, and that the rider stays in the frame.
    distance_m = max(
        np.clip(0.19 * route.length_m, 0.55 * route.extent_m, 1.2 * route.extent_m),
        4 * np.linalg.norm(riders - targets, axis=1).max(),
    )
    east_m, north_m, _ = np.gradient(_smooth_frames(riders, HEADING_SMOOTHING_S), axis=0).T
    directions_rad = np.unwrap(np.arctan2(east_m, north_m))
    max_turn_rad = MAX_TURN_RAD_PER_S / FRAME_RATE
    turns_rad = np.diff(_smooth_frames(directions_rad, HEADING_SMOOTHING_S), prepend=np.nan)
    turns_rad = np.clip(np.nan_to_num(turns_rad), -max_turn_rad, max_turn_rad)
    headings_rad = directions_rad[0] + np.cumsum(turns_rad) + OVERVIEW_SKEW_RAD / 2
    return np.column_stack(
        np.broadcast_arrays(*targets.T, distance_m, headings_rad, FOLLOW_PITCH_RAD)
    )


def _find_overview_heading(route: Route, nearby_heading_rad: float) -> float:
    """Return the nearest heading that lays the route's long axis diagonally across the frame."""
    east, north = np.linalg.eigh(np.cov(route.points[:, :2].T)).eigenvectors[:, -1]
    headings_rad = math.atan2(east, north) + np.array([-OVERVIEW_SKEW_RAD, OVERVIEW_SKEW_RAD])
    turns_rad = (headings_rad - nearby_heading_rad + math.pi / 2) % math.pi - math.pi / 2
    return nearby_heading_rad + float(min(turns_rad, key=abs))


def _fit_overview(route: Route, heading_rad: float) -> FloatArray:
    points = np.concatenate((route.points, route.points * (1, 1, 0)))
    pose = np.array([0, 0, 0, 3 * route.extent_m, heading_rad, OVERVIEW_PITCH_RAD])
    for _ in range(FIT_ITERATION_COUNT):
        camera = _create_camera(pose)
        pixels, _ = camera.project_points(points)
        center_px = (pixels.min(axis=0) + pixels.max(axis=0)) / 2
        ground_point = np.linalg.solve(camera.matrix[:, [0, 1, 3]], np.append(center_px, 1))
        pose[:2] = ground_point[:2] / ground_point[2]
        # The square root damps the iteration, which would overshoot close to the route.
        scale = math.sqrt((np.ptp(pixels, axis=0) / OVERVIEW_SIZE_PX).max())
        pose[3] = max(pose[3] * scale, route.extent_m)
    return pose
