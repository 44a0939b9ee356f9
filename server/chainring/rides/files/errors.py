from typing import Literal

type ErrorCode = Literal[
    "damaged",
    "encrypted",
    "no_points",
    "no_times",
    "not_activity",
    "other_sport",
    "too_large",
    "too_long",
    "too_many_points",
    "too_sparse",
    "unsupported_format",
]


class RideFileError(Exception):
    """A file was refused. message is shown to the rider."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(code, message)
        self.code = code
        self.message = message
