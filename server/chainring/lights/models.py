from datetime import datetime
from typing import Literal, TypedDict
from uuid import UUID

from sqlalchemy import Text, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from chainring.database import Base, UserId

LightModel = Literal["modelA", "modelB"]
# There is no `off`, so a preset that Ride Mode applies never switches a light off.
LightMode = Literal["steady", "flash", "high", "medium", "dayFlash", "nightFlash"]


class Preset(TypedDict):
    name: str
    mode: LightMode
    brightness_pct: int | None


class Light(Base):
    __tablename__ = "lights"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    model: Mapped[LightModel] = mapped_column(Text)
    name: Mapped[str | None]
    # From the latest pairing. It is valid only on the phone that paired.
    ble_id: Mapped[str]
    presets: Mapped[list[Preset]] = mapped_column(JSONB)
    ride_mode: Mapped[bool]
    # Names in `presets`; null selects the app's default for the model.
    day_preset: Mapped[str | None]
    night_preset: Mapped[str | None]
