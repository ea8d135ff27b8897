"""Imports every table model, so that foreign keys resolve and `metadata` is complete."""

from sqlmodel import SQLModel

import itacate.addresses.models
import itacate.auth.models
import itacate.chat.models
import itacate.core.idempotency
import itacate.cravings.models
import itacate.dishes.models
import itacate.follows.models
import itacate.kitchens.models
import itacate.media.models
import itacate.moderation.models
import itacate.notifications.models
import itacate.orders.models
import itacate.reviews.models
import itacate.users.models  # noqa: F401

metadata = SQLModel.metadata
