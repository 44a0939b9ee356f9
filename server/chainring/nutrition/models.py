from datetime import date, datetime
from typing import Literal, TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from chainring.database import Base, UserId

MealSource = Literal["photo", "barcode", "text", "search"]


class MealItem(TypedDict):
    """A copy of a food's values, so that a later change to the food leaves the meal as it was."""

    name: str
    grams: float
    kcal: float
    carb_g: float
    protein_g: float
    fat_g: float
    per_100g: dict[str, float] | None
    portions: list[dict[str, str | float]]
    portion_label: str | None


class Meal(Base):
    __tablename__ = "meals"
    __table_args__ = (Index(None, "user_id", "ts", "id"), Index(None, "user_id", "local_date"))

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    ts: Mapped[datetime]
    # Set together with ts, so that a meal keeps its day when the rider changes timezone.
    local_date: Mapped[date]
    source: Mapped[MealSource] = mapped_column(Text)
    photo_ref: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
    items: Mapped[list[MealItem]] = mapped_column(JSONB)


class DeletedMeal(Base):
    """A tombstone, which stops a late upload from restoring a deleted meal."""

    __tablename__ = "deleted_meals"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    meal_id: Mapped[UUID] = mapped_column(primary_key=True)


class AnalyzedPhoto(Base):
    """A photo that is kept after its analysis, so that saving the meal needs no second upload."""

    __tablename__ = "analyzed_photos"

    media_id: Mapped[UUID] = mapped_column(
        ForeignKey("media.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(index=True)
    analyzed_at: Mapped[datetime] = mapped_column(server_default=func.now())


class SavedMeal(Base):
    """A named list of items to log again."""

    __tablename__ = "saved_meals"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    items: Mapped[list[MealItem]] = mapped_column(JSONB)
