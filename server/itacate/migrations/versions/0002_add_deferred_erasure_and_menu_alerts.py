"""Add deferred erasure and menu alerts, the menu search text and two indexes"""

import sqlalchemy as sa
import sqlmodel
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "pending_menu_alerts",
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("kitchen_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["kitchen_id"], ["kitchens.id"], name=op.f("fk_pending_menu_alerts_kitchen_id")
        ),
        sa.PrimaryKeyConstraint("kitchen_id", name=op.f("pk_pending_menu_alerts")),
    )
    op.create_index(
        op.f("ix_pending_menu_alerts_created_at"),
        "pending_menu_alerts",
        ["created_at"],
        unique=False,
    )
    op.add_column("users", sa.Column("erasure_due_at", sqlmodel.UTCDateTime(), nullable=True))
    op.create_index(
        op.f("ix_users_erasure_due_at"),
        "users",
        ["erasure_due_at"],
        unique=False,
        postgresql_where=sa.text("erasure_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_proposals_kitchen_id"),
        "proposals",
        ["kitchen_id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.add_column("kitchens", sa.Column("menu_search_text", sqlmodel.AutoString(), nullable=True))
    op.create_index(
        op.f("ix_dishes_kitchen_id_available_date_price_mxn"),
        "dishes",
        ["kitchen_id", "available_date", "price_mxn"],
        postgresql_where=sa.text("portions_left > 0"),
    )
    op.drop_index(op.f("ix_dishes_kitchen_id_available_date"), table_name="dishes")


def downgrade() -> None:
    op.create_index(
        op.f("ix_dishes_kitchen_id_available_date"),
        "dishes",
        ["kitchen_id", "available_date"],
        postgresql_where=sa.text("portions_left > 0"),
    )
    op.drop_index(op.f("ix_dishes_kitchen_id_available_date_price_mxn"), table_name="dishes")
    op.drop_column("kitchens", "menu_search_text")
    op.drop_index(op.f("ix_proposals_kitchen_id"), table_name="proposals")
    op.drop_index(
        op.f("ix_users_erasure_due_at"),
        table_name="users",
        postgresql_where=sa.text("erasure_due_at IS NOT NULL"),
    )
    op.drop_column("users", "erasure_due_at")
    op.drop_index(op.f("ix_pending_menu_alerts_created_at"), table_name="pending_menu_alerts")
    op.drop_table("pending_menu_alerts")
