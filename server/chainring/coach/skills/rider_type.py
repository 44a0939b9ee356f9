"""The rider's strengths, from their best powers relative to FTP."""

from typing import NamedTuple

from chainring.coach import formatting as fmt
from chainring.coach.replies import Reply, Request, create_link, create_row
from chainring.coach.rider import Rider
from chainring.coach.skills.profile import NO_PROFILE
from chainring.coach.skills.rides import NO_RIDES
from chainring.training.best_efforts import Effort, list_top_efforts


class Ability(NamedTuple):
    # An all-rounder's best power over FTP, rounded from Coggan's power profile.
    ftp_ratio: float
    description: str


ABILITIES_BY_DURATION_S = {
    5: Ability(4.0, "sprinting"),
    60: Ability(2.0, "short, punchy efforts"),
    300: Ability(1.2, "hard efforts of a few minutes"),
    1200: Ability(1.05, "long, steady efforts, such as climbs and time trials"),
}


def report_rider_type(rider: Rider, request: Request) -> Reply:
    ftp_w = rider.user.ftp_w
    if not ftp_w:
        return NO_PROFILE
    if rider.last_ride is None:
        return NO_RIDES
    efforts, strengths = _list_efforts(rider), describe_strengths(rider)
    if strengths is None:
        return Reply("I can’t tell yet, as I need a ride of at least 20 minutes from you.")
    is_estimated = any(each.source == "estimated" for each in efforts)
    return Reply(
        f"{strengths} I only see efforts that you have made"
        f"{', and some are estimated' if is_estimated else ''}.",
        reason="I compared each best with an all-rounder of your FTP, who makes about 4 times FTP "
        "for 5 seconds, twice for a minute, 120% for 5 minutes and 105% for 20.",
        rows=[
            create_row(
                fmt.format_duration(each.duration_s),
                f"{each.power_w:,.0f} W, {each.power_w / ftp_w:.0%} of FTP",
            )
            for each in sorted(efforts, key=lambda each: each.duration_s)
        ],
        link=create_link("fitness"),
    )


def describe_strengths(rider: Rider) -> str | None:
    efforts = _list_efforts(rider)
    if len(efforts) < len(ABILITIES_BY_DURATION_S):
        return None
    efforts.sort(key=lambda each: each.power_w / ABILITIES_BY_DURATION_S[each.duration_s].ftp_ratio)
    weakest, *_, strongest = (ABILITIES_BY_DURATION_S[each.duration_s] for each in efforts)
    return (
        f"Your power is strongest in {strongest.description}, and weakest in {weakest.description}."
    )


def _list_efforts(rider: Rider) -> list[Effort]:
    return list_top_efforts(rider.user.id, list(ABILITIES_BY_DURATION_S), 1)
