"""FUZZ_SCALE multiplies the number of examples. FUZZ_SEED selects other examples."""

import os

from hypothesis import HealthCheck, Phase, settings

SCALE = int(os.environ.get("FUZZ_SCALE", "1"))
SEED = int(os.environ.get("FUZZ_SEED", "0"))


def build_settings(example_count, **options):
    return settings(
        max_examples=example_count * SCALE,
        database=None,
        deadline=None,
        phases=[Phase.generate, Phase.shrink],
        suppress_health_check=list(HealthCheck),
        **options,
    )
