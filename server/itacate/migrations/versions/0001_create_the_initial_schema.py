"""Create the initial schema"""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "prohibited_words",
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("word", sqlmodel.AutoString(), nullable=False),
        sa.Column("is_prohibited", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("word", name=op.f("pk_prohibited_words")),
    )
    op.create_table(
        "users",
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_id", sqlmodel.AutoString(), nullable=True),
        sa.Column("display_name", sqlmodel.AutoString(), nullable=True),
        sa.Column("phone_e164", sqlmodel.AutoString(), nullable=True),
        sa.Column("avatar_url", sqlmodel.AutoString(), nullable=True),
        sa.Column("is_cook", sa.Boolean(), nullable=False),
        sa.Column("last_lat", sa.Float(), nullable=True),
        sa.Column("last_lng", sa.Float(), nullable=True),
        sa.Column("rating_avg", sa.Float(), nullable=True),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("score_counts", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("muted_notification_types", postgresql.ARRAY(sa.String()), nullable=False),
        sa.Column("terms_version", sqlmodel.AutoString(), nullable=True),
        sa.Column("terms_accepted_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("suspended_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("deleted_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_id", name=op.f("uq_users_auth_id")),
    )
    op.create_table(
        "apple_refresh_tokens",
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("refresh_token", sqlmodel.AutoString(), nullable=False),
        sa.Column("revoke_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_apple_refresh_tokens_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_apple_refresh_tokens")),
    )
    op.create_index(
        op.f("ix_apple_refresh_tokens_revoke_at"),
        "apple_refresh_tokens",
        ["revoke_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_apple_refresh_tokens_user_id"), "apple_refresh_tokens", ["user_id"], unique=False
    )
    op.create_table(
        "auth_sessions",
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("es", "en", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("last_used_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("push_token", sqlmodel.AutoString(), nullable=True),
        sa.Column(
            "push_platform",
            sa.Enum("ios", "android", name="pushplatform", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("push_registered_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        sa.UniqueConstraint("push_token", name=op.f("uq_auth_sessions_push_token")),
    )
    op.create_index(
        op.f("ix_auth_sessions_last_used_at"), "auth_sessions", ["last_used_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=True),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "cravings",
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("text", sqlmodel.AutoString(), nullable=False),
        sa.Column("photo_url", sqlmodel.AutoString(), nullable=True),
        sa.Column("budget_mxn", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("address_details", sqlmodel.AutoString(), nullable=True),
        sa.Column(
            "fulfilment",
            sa.Enum("pickup", "delivery", name="fulfilment", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("wanted_by", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("expires_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "matched",
                "expired",
                "cancelled",
                name="cravingstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("hidden_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.CheckConstraint(
            "budget_mxn > 0 AND budget_mxn <= 5000", name=op.f("ck_cravings_budget")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["users.id"], name=op.f("fk_cravings_customer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cravings")),
    )
    op.create_index(
        op.f("ix_cravings_customer_id_created_at_id"),
        "cravings",
        ["customer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_cravings_expires_at"),
        "cravings",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        "ix_cravings_open",
        "cravings",
        ["customer_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(
        op.f("ix_cravings_photo_url"),
        "cravings",
        ["photo_url"],
        unique=False,
        postgresql_where=sa.text("photo_url IS NOT NULL"),
    )
    op.create_index(
        "ix_cravings_point",
        "cravings",
        [sa.literal_column("point(lng, lat)")],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "idempotency_keys",
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sqlmodel.AutoString(), nullable=False),
        sa.Column("request_hash", sqlmodel.AutoString(), nullable=False),
        sa.Column("resource_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_idempotency_keys_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_keys")),
    )
    op.create_index(
        op.f("ix_idempotency_keys_created_at"), "idempotency_keys", ["created_at"], unique=False
    )
    op.create_table(
        "kitchens",
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column("search_text", sqlmodel.AutoString(), nullable=False),
        sa.Column("bio", sqlmodel.AutoString(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("time_zone", sqlmodel.AutoString(), nullable=False),
        sa.Column("address_details", sqlmodel.AutoString(), nullable=True),
        sa.Column("offers_delivery", sa.Boolean(), nullable=False),
        sa.Column("default_delivery_mxn", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("delivery_radius_km", sa.Float(), nullable=False),
        sa.Column("opens_at", sa.Time(), nullable=True),
        sa.Column("closes_at", sa.Time(), nullable=True),
        sa.Column("rating_avg", sa.Float(), nullable=True),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("score_counts", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("hidden_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("pin_changed_at", postgresql.ARRAY(sqlmodel.UTCDateTime()), nullable=False),
        sa.Column("last_menu_alert_date", sa.Date(), nullable=True),
        sa.Column("last_menu_repeat_date", sa.Date(), nullable=True),
        sa.CheckConstraint(
            "(opens_at IS NULL) = (closes_at IS NULL)", name=op.f("ck_kitchens_serving_hours_pair")
        ),
        sa.CheckConstraint(
            "default_delivery_mxn BETWEEN 0 AND 5000", name=op.f("ck_kitchens_delivery_cost")
        ),
        sa.CheckConstraint(
            "delivery_radius_km BETWEEN 0.5 AND 3", name=op.f("ck_kitchens_delivery_radius")
        ),
        sa.CheckConstraint("opens_at < closes_at", name=op.f("ck_kitchens_serving_hours_order")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_kitchens_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_kitchens")),
        sa.UniqueConstraint("owner_id", name=op.f("uq_kitchens_owner_id")),
    )
    op.create_index(
        "ix_kitchens_point",
        "kitchens",
        [sa.literal_column("point(lng, lat)")],
        unique=False,
        postgresql_using="gist",
    )
    op.create_table(
        "notifications",
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "new_craving_nearby",
                "new_proposal",
                "proposal_accepted",
                "order_status",
                "new_message",
                "new_review",
                "menu_published",
                name="notificationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("customer", "cook", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "order_status",
            sa.Enum(
                "requested",
                "accepted",
                "preparing",
                "on_the_way",
                "ready_for_pickup",
                "completed",
                "cancelled",
                "declined",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("is_reminder", sa.Boolean(), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("push_due_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("push_attempt_count", sa.Integer(), nullable=False),
        sa.Column("pushed_session_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_actor_id_user_id"),
        "notifications",
        ["actor_id", "user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_push_due_at"),
        "notifications",
        ["push_due_at"],
        unique=False,
        postgresql_where=sa.text("push_due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_notifications_ref_id"), "notifications", ["ref_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_user_id"),
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "reports",
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column("reported_user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "user",
                "dish",
                "craving",
                "review",
                "message",
                name="reporttargettype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "harassment",
                "offensive_content",
                "food_safety",
                "fraud",
                "spam",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("details", sqlmodel.AutoString(), nullable=True),
        sa.Column("resolved_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("resolution", sqlmodel.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["reported_user_id"], ["users.id"], name=op.f("fk_reports_reported_user_id")
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(
        op.f("ix_reports_reported_user_id"), "reports", ["reported_user_id"], unique=False
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(
        "uq_reports_open",
        "reports",
        ["target_id", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_table(
        "saved_addresses",
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("label", sqlmodel.AutoString(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("address_details", sqlmodel.AutoString(), nullable=True),
        sa.Column("last_used_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_addresses_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_addresses")),
    )
    op.create_index(
        op.f("ix_saved_addresses_user_id"), "saved_addresses", ["user_id"], unique=False
    )
    op.create_table(
        "suspended_identities",
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("auth_id_hash", sqlmodel.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_suspended_identities_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_suspended_identities")),
    )
    op.create_index(
        op.f("ix_suspended_identities_auth_id_hash"),
        "suspended_identities",
        ["auth_id_hash"],
        unique=False,
    )
    op.create_table(
        "uploads",
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("url", sqlmodel.AutoString(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("check_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_uploads_owner_id")),
        sa.PrimaryKeyConstraint("url", name=op.f("pk_uploads")),
    )
    op.create_index(
        op.f("ix_uploads_check_at"),
        "uploads",
        ["check_at"],
        unique=False,
        postgresql_where=sa.text("check_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_uploads_owner_id"), "uploads", ["owner_id"], unique=False)
    op.create_table(
        "dishes",
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kitchen_id", sa.Uuid(), nullable=False),
        sa.Column("title", sqlmodel.AutoString(), nullable=False),
        sa.Column("description", sqlmodel.AutoString(), nullable=False),
        sa.Column("search_text", sqlmodel.AutoString(), nullable=False),
        sa.Column("price_mxn", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("photo_urls", postgresql.ARRAY(sa.String()), nullable=False),
        sa.Column("choice_groups", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("allergens", postgresql.ARRAY(sa.String()), nullable=False),
        sa.Column("is_vegetarian", sa.Boolean(), nullable=False),
        sa.Column("spice_level", sa.Integer(), nullable=False),
        sa.Column("available_date", sa.Date(), nullable=True),
        sa.Column("portions_left", sa.Integer(), nullable=False),
        sa.Column("initial_portion_count", sa.Integer(), nullable=False),
        sa.Column("is_available", sa.Boolean(), nullable=False),
        sa.Column("archived_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("hidden_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.CheckConstraint("portions_left >= 0", name=op.f("ck_dishes_portions_left")),
        sa.CheckConstraint("price_mxn > 0 AND price_mxn <= 5000", name=op.f("ck_dishes_price")),
        sa.ForeignKeyConstraint(["kitchen_id"], ["kitchens.id"], name=op.f("fk_dishes_kitchen_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dishes")),
    )
    op.create_index(
        op.f("ix_dishes_kitchen_id_available_date"),
        "dishes",
        ["kitchen_id", "available_date"],
        unique=False,
        postgresql_where=sa.text("portions_left > 0"),
    )
    op.create_index(
        op.f("ix_dishes_kitchen_id_created_at_id"),
        "dishes",
        ["kitchen_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "follows",
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kitchen_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["kitchen_id"], ["kitchens.id"], name=op.f("fk_follows_kitchen_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_follows_user_id")),
        sa.PrimaryKeyConstraint("user_id", "kitchen_id", name=op.f("pk_follows")),
    )
    op.create_index(op.f("ix_follows_kitchen_id"), "follows", ["kitchen_id"], unique=False)
    op.create_index(
        op.f("ix_follows_user_id_created_at_kitchen_id"),
        "follows",
        ["user_id", "created_at", "kitchen_id"],
        unique=False,
    )
    op.create_table(
        "proposals",
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("craving_id", sa.Uuid(), nullable=False),
        sa.Column("kitchen_id", sa.Uuid(), nullable=False),
        sa.Column("price_mxn", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("delivery_mxn", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("ready_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("message", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "rejected",
                "withdrawn",
                name="proposalstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "delivery_mxn BETWEEN 0 AND 5000", name=op.f("ck_proposals_delivery_cost")
        ),
        sa.CheckConstraint("price_mxn > 0 AND price_mxn <= 5000", name=op.f("ck_proposals_price")),
        sa.ForeignKeyConstraint(
            ["craving_id"], ["cravings.id"], name=op.f("fk_proposals_craving_id")
        ),
        sa.ForeignKeyConstraint(
            ["kitchen_id"], ["kitchens.id"], name=op.f("fk_proposals_kitchen_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_proposals")),
    )
    op.create_index(op.f("ix_proposals_craving_id"), "proposals", ["craving_id"], unique=False)
    op.create_index(
        op.f("ix_proposals_kitchen_id_created_at_id"),
        "proposals",
        ["kitchen_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_proposals_pending",
        "proposals",
        ["craving_id", "kitchen_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "orders",
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reference", sqlmodel.AutoString(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("kitchen_id", sa.Uuid(), nullable=False),
        sa.Column("cook_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("dish", "craving", name="ordersource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("dish_id", sa.Uuid(), nullable=True),
        sa.Column("craving_id", sa.Uuid(), nullable=True),
        sa.Column("proposal_id", sa.Uuid(), nullable=True),
        sa.Column("title", sqlmodel.AutoString(), nullable=False),
        sa.Column("photo_url", sqlmodel.AutoString(), nullable=True),
        sa.Column("choices", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("portion_date", sa.Date(), nullable=True),
        sa.Column("unit_price_mxn", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("items_mxn", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("delivery_mxn", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("total_mxn", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column(
            "payment_method",
            sa.Enum("cash", "transfer", name="paymentmethod", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("cash_amount_mxn", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column(
            "fulfilment",
            sa.Enum("pickup", "delivery", name="fulfilment", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("lat", sa.Float(), nullable=True),
        sa.Column("lng", sa.Float(), nullable=True),
        sa.Column("address_details", sqlmodel.AutoString(), nullable=True),
        sa.Column("customer_note", sqlmodel.AutoString(), nullable=True),
        sa.Column("scheduled_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "accepted",
                "preparing",
                "on_the_way",
                "ready_for_pickup",
                "completed",
                "cancelled",
                "declined",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("cancel_reason", sqlmodel.AutoString(), nullable=True),
        sa.Column(
            "cancelled_by",
            sa.Enum("customer", "cook", name="role", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "server_cancellation_cause",
            sa.Enum(
                "response_timeout",
                "inactivity_timeout",
                "account_unavailable",
                name="servercancellationcause",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("updated_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("accepted_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("finished_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("remind_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("deadline_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.Column("customer_unread_count", sa.Integer(), nullable=False),
        sa.Column("cook_unread_count", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "fulfilment = 'delivery' OR (delivery_mxn = 0 AND lat IS NULL)",
            name=op.f("ck_orders_pickup"),
        ),
        sa.CheckConstraint("customer_id <> cook_id", name=op.f("ck_orders_distinct_participants")),
        sa.CheckConstraint("items_mxn = unit_price_mxn * quantity", name=op.f("ck_orders_items")),
        sa.CheckConstraint("quantity > 0", name=op.f("ck_orders_quantity")),
        sa.CheckConstraint("total_mxn = items_mxn + delivery_mxn", name=op.f("ck_orders_total")),
        sa.ForeignKeyConstraint(["cook_id"], ["users.id"], name=op.f("fk_orders_cook_id")),
        sa.ForeignKeyConstraint(["craving_id"], ["cravings.id"], name=op.f("fk_orders_craving_id")),
        sa.ForeignKeyConstraint(["customer_id"], ["users.id"], name=op.f("fk_orders_customer_id")),
        sa.ForeignKeyConstraint(["dish_id"], ["dishes.id"], name=op.f("fk_orders_dish_id")),
        sa.ForeignKeyConstraint(["kitchen_id"], ["kitchens.id"], name=op.f("fk_orders_kitchen_id")),
        sa.ForeignKeyConstraint(
            ["proposal_id"], ["proposals.id"], name=op.f("fk_orders_proposal_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("craving_id", name=op.f("uq_orders_craving_id")),
        sa.UniqueConstraint("proposal_id", name=op.f("uq_orders_proposal_id")),
    )
    op.create_index(
        op.f("ix_orders_cook_id_finished_at_id"),
        "orders",
        ["cook_id", "finished_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_customer_id_finished_at_id"),
        "orders",
        ["customer_id", "finished_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_deadline_at"),
        "orders",
        ["deadline_at"],
        unique=False,
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.create_index(
        op.f("ix_orders_photo_url"),
        "orders",
        ["photo_url"],
        unique=False,
        postgresql_where=sa.text("photo_url IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_orders_remind_at"),
        "orders",
        ["remind_at"],
        unique=False,
        postgresql_where=sa.text("remind_at IS NOT NULL"),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sqlmodel.AutoString(), nullable=False),
        sa.Column("body", sqlmodel.AutoString(), nullable=False),
        sa.Column("sent_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("hidden_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_messages_order_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("order_id", "sequence", name=op.f("uq_messages_order_id_sequence")),
        sa.UniqueConstraint("sender_id", "client_id", name=op.f("uq_messages_sender_id_client_id")),
    )
    op.create_table(
        "order_status_events",
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "accepted",
                "preparing",
                "on_the_way",
                "ready_for_pickup",
                "completed",
                "cancelled",
                "declined",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_order_status_events_order_id")
        ),
        sa.PrimaryKeyConstraint("order_id", "status", name=op.f("pk_order_status_events")),
    )
    op.create_table(
        "reviews",
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column(
            "target_type",
            sa.Enum("kitchen", "customer", name="reviewtargettype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("emoji_score", sa.Integer(), nullable=False),
        sa.Column("comment", sqlmodel.AutoString(), nullable=True),
        sa.Column("photo_url", sqlmodel.AutoString(), nullable=True),
        sa.Column("hidden_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.CheckConstraint("emoji_score BETWEEN 1 AND 5", name=op.f("ck_reviews_emoji_score")),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_reviews_author_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_reviews_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint("order_id", "author_id", name=op.f("uq_reviews_order_id_author_id")),
    )
    op.create_index(op.f("ix_reviews_author_id"), "reviews", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_reviews_photo_url"),
        "reviews",
        ["photo_url"],
        unique=False,
        postgresql_where=sa.text("photo_url IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_reviews_target_id_created_at_id"),
        "reviews",
        ["target_id", "created_at", "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_reviews_target_id_created_at_id"), table_name="reviews")
    op.drop_index(
        op.f("ix_reviews_photo_url"),
        table_name="reviews",
        postgresql_where=sa.text("photo_url IS NOT NULL"),
    )
    op.drop_index(op.f("ix_reviews_author_id"), table_name="reviews")
    op.drop_table("reviews")
    op.drop_table("order_status_events")
    op.drop_table("messages")
    op.drop_index(
        op.f("ix_orders_remind_at"),
        table_name="orders",
        postgresql_where=sa.text("remind_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_orders_photo_url"),
        table_name="orders",
        postgresql_where=sa.text("photo_url IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_orders_deadline_at"),
        table_name="orders",
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.drop_index(op.f("ix_orders_customer_id_finished_at_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_cook_id_finished_at_id"), table_name="orders")
    op.drop_table("orders")
    op.drop_index(
        "uq_proposals_pending",
        table_name="proposals",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(op.f("ix_proposals_kitchen_id_created_at_id"), table_name="proposals")
    op.drop_index(op.f("ix_proposals_craving_id"), table_name="proposals")
    op.drop_table("proposals")
    op.drop_index(op.f("ix_follows_user_id_created_at_kitchen_id"), table_name="follows")
    op.drop_index(op.f("ix_follows_kitchen_id"), table_name="follows")
    op.drop_table("follows")
    op.drop_index(op.f("ix_dishes_kitchen_id_created_at_id"), table_name="dishes")
    op.drop_index(
        op.f("ix_dishes_kitchen_id_available_date"),
        table_name="dishes",
        postgresql_where=sa.text("portions_left > 0"),
    )
    op.drop_table("dishes")
    op.drop_index(op.f("ix_uploads_owner_id"), table_name="uploads")
    op.drop_index(
        op.f("ix_uploads_check_at"),
        table_name="uploads",
        postgresql_where=sa.text("check_at IS NOT NULL"),
    )
    op.drop_table("uploads")
    op.drop_index(op.f("ix_suspended_identities_auth_id_hash"), table_name="suspended_identities")
    op.drop_table("suspended_identities")
    op.drop_index(op.f("ix_saved_addresses_user_id"), table_name="saved_addresses")
    op.drop_table("saved_addresses")
    op.drop_index(
        "uq_reports_open", table_name="reports", postgresql_where=sa.text("resolved_at IS NULL")
    )
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_reported_user_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_user_id"),
        table_name="notifications",
        postgresql_where=sa.text("NOT read"),
    )
    op.drop_index(op.f("ix_notifications_ref_id"), table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_push_due_at"),
        table_name="notifications",
        postgresql_where=sa.text("push_due_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_notifications_actor_id_user_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index("ix_kitchens_point", table_name="kitchens", postgresql_using="gist")
    op.drop_table("kitchens")
    op.drop_index(op.f("ix_idempotency_keys_created_at"), table_name="idempotency_keys")
    op.drop_table("idempotency_keys")
    op.drop_index(
        "ix_cravings_point",
        table_name="cravings",
        postgresql_using="gist",
        postgresql_where=sa.text("status = 'open'"),
    )
    op.drop_index(
        op.f("ix_cravings_photo_url"),
        table_name="cravings",
        postgresql_where=sa.text("photo_url IS NOT NULL"),
    )
    op.drop_index(
        "ix_cravings_open", table_name="cravings", postgresql_where=sa.text("status = 'open'")
    )
    op.drop_index(
        op.f("ix_cravings_expires_at"),
        table_name="cravings",
        postgresql_where=sa.text("status = 'open'"),
    )
    op.drop_index(op.f("ix_cravings_customer_id_created_at_id"), table_name="cravings")
    op.drop_table("cravings")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_last_used_at"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_apple_refresh_tokens_user_id"), table_name="apple_refresh_tokens")
    op.drop_index(op.f("ix_apple_refresh_tokens_revoke_at"), table_name="apple_refresh_tokens")
    op.drop_table("apple_refresh_tokens")
    op.drop_table("users")
    op.drop_table("prohibited_words")
