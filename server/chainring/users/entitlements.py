"""What a user has unlocked. The caller holds the user's lock, and commits."""

from typing import Literal

from chainring.realtime import invalidate_after_commit
from chainring.users.models import User

Entitlement = Literal["ride_mode"]


def grant_entitlement(user: User, entitlement: Entitlement) -> None:
    user.entitlements = sorted({*user.entitlements, entitlement})
    invalidate_after_commit(user.id, ["user"])


def revoke_entitlement(user: User, entitlement: Entitlement) -> None:
    user.entitlements = sorted(set(user.entitlements) - {entitlement})
    invalidate_after_commit(user.id, ["user"])
