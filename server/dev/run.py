"""`python -m dev.run COMMAND...` runs a command, such as alembic, with the development settings."""

import os
import sys

from dev.environment import apply_development_defaults

if __name__ == "__main__":
    apply_development_defaults()
    os.execvp(sys.argv[1], sys.argv[1:])
