from alembic import command
from alembic.config import Config


def create_alembic_config() -> Config:
    """Locates the migrations inside the package, so an installed wheel needs no alembic.ini."""
    config = Config()
    config.set_main_option("script_location", "itacate:migrations")
    return config


def upgrade_database() -> None:
    """Blocks and runs its own event loop."""
    command.upgrade(create_alembic_config(), "head")
