"""Turns each file of an upload into a ride, a duplicate or a refusal."""

import logging
from pathlib import PurePosixPath

from sqlalchemy.exc import OperationalError

from chainring.api.schema import MAX_INSTANT, MIN_INSTANT, UNSTORABLE_CHARACTER
from chainring.database import db
from chainring.imports.duplicates import find_duplicate
from chainring.imports.models import ImportResult, RideImport
from chainring.rides.files import FileResult, ParsedRide, RideFileError
from chainring.rides.imported import add_imported_ride
from chainring.users.models import User

logger = logging.getLogger(__name__)

MAX_FILENAME_LENGTH = 200


def add_result(user: User, ride_import: RideImport, file_result: FileResult) -> None:
    """The caller holds the user's lock, and commits the ride together with its result."""
    outcome = file_result.outcome
    if isinstance(outcome, RideFileError):
        result = _create_refusal(outcome.code, outcome.message)
    else:
        result = _import_ride(user, outcome)
    result.import_id = ride_import.id
    result.index = ride_import.result_count
    result.filename = clean_filename(file_result.filename)
    db.session.add(result)

    ride_import.imported_count += result.status == "imported"
    ride_import.duplicate_count += result.status == "duplicate"
    ride_import.refused_count += result.status == "refused"
    ride_import.progress = file_result.progress


def clean_filename(path: str) -> str:
    return UNSTORABLE_CHARACTER.sub("", PurePosixPath(path).name)[-MAX_FILENAME_LENGTH:]


def _import_ride(user: User, parsed_ride: ParsedRide) -> ImportResult:
    time_s = parsed_ride.track.time_s
    if time_s[0] < MIN_INSTANT.timestamp() or time_s[-1] >= MAX_INSTANT.timestamp():
        return _create_refusal("invalid_date", "This file's dates are not valid.")
    duplicate = find_duplicate(user.id, parsed_ride)
    if duplicate is not None:
        return ImportResult(status="duplicate", ride_id=duplicate.id)
    try:
        with db.session.begin_nested():
            ride = add_imported_ride(user, parsed_ride)
    except OperationalError:  # The import stays pending, and resumes at this file.
        raise
    except Exception:
        logger.exception("Analysis of an imported ride failed")
        return _create_refusal("analysis_failed", "This ride could not be analysed.")
    return ImportResult(status="imported", ride_id=ride.id)


def _create_refusal(error_code: str, error: str) -> ImportResult:
    return ImportResult(status="refused", error_code=error_code, error=error)
