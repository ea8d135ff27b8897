from itacate.kitchens.models import Kitchen

# Absorbs floating-point error, so that a point on the boundary counts as inside.
BOUNDARY_TOLERANCE_METERS = 1e-6


def is_within_delivery_range(kitchen: Kitchen, distance_meters: float) -> bool:
    max_distance_meters = kitchen.delivery_radius_km * 1000 + BOUNDARY_TOLERANCE_METERS
    return kitchen.offers_delivery and distance_meters <= max_distance_meters
