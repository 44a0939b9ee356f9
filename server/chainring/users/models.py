import datetime as dt
from typing import Literal
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import Text, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from chainring.database import Base, UserId

Sex = Literal["female", "male", "other"]
Units = Literal["metric", "imperial"]
FoodUnit = Literal["g", "oz"]
Theme = Literal["light", "dark", "system"]
HistoryKind = Literal["ftp_w", "weight_kg"]


class User(Base):
    """Nullable profile columns are null until onboarding sets them."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[dt.datetime] = mapped_column(server_default=func.now())
    display_name: Mapped[str | None]
    # weight_kg and ftp_w repeat the latest HistoryEntry; change them through users.history.
    weight_kg: Mapped[float | None]
    ftp_w: Mapped[int | None]
    height_cm: Mapped[float | None]
    birth_year: Mapped[int | None]
    sex: Mapped[Sex | None] = mapped_column(Text)
    max_hr: Mapped[int | None]
    usual_weekly_hours: Mapped[float | None]
    bike_kg: Mapped[float] = mapped_column(default=9.0)
    cda: Mapped[float] = mapped_column(default=0.32)
    crr: Mapped[float] = mapped_column(default=0.005)
    units: Mapped[Units] = mapped_column(Text, default="metric")
    food_unit: Mapped[FoodUnit] = mapped_column(Text, default="g")
    theme: Mapped[Theme] = mapped_column(Text, default="system")
    timezone: Mapped[str] = mapped_column(default="UTC")
    ring_id: Mapped[str | None]
    entitlements: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)

    @property
    def is_onboarded(self) -> bool:
        required_values = (
            self.display_name,
            self.weight_kg,
            self.height_cm,
            self.birth_year,
            self.sex,
        )
        return None not in required_values

    def get_local_date(self, instant: dt.datetime) -> dt.date:
        return instant.astimezone(ZoneInfo(self.timezone)).date()

    def get_today(self) -> dt.date:
        return self.get_local_date(dt.datetime.now(dt.UTC))


class HistoryEntry(Base):
    """An FTP or a weight that applies from `date` until the next entry of its kind."""

    __tablename__ = "profile_history"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    kind: Mapped[HistoryKind] = mapped_column(Text, primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    value: Mapped[float]
