import csv
import math
from array import array
from bisect import bisect_left, bisect_right
from functools import cache
from importlib.resources import files
from io import BytesIO

from itacate.postal_codes.schemas import PostalCodeArea

# About 17 km: a code that is farther away does not describe the point.
MAX_NEAREST_DISTANCE_DEGREES = 0.15


class PostalCodeTable:
    """Keeps the CSV as bytes with packed indexes, a fraction of the memory of parsed rows."""

    def __init__(self, content: bytes) -> None:
        """`content` must be sorted by postal code."""
        self._content = content
        self._offsets = array("I")
        self._lats = array("d")
        self._lngs = array("d")
        lines = BytesIO(content)
        offset = len(lines.readline())
        for line in lines:
            _, lat, lng, _ = line.split(b",", 3)
            self._offsets.append(offset)
            self._lats.append(float(lat))
            self._lngs.append(float(lng))
            offset += len(line)
        self._indexes_by_lat = array("I", sorted(range(len(self)), key=self._lats.__getitem__))

    def __len__(self) -> int:
        return len(self._offsets)

    def find_by_code(self, postal_code: str) -> PostalCodeArea | None:
        index = bisect_left(
            range(len(self)), postal_code, key=lambda index: self._read_row(index).postal_code
        )
        if index == len(self):
            return None
        area = self._read_row(index)
        return area if area.postal_code == postal_code else None

    def find_nearest(self, lat: float, lng: float) -> PostalCodeArea | None:
        lng_scale = math.cos(math.radians(lat))

        def calculate_distance_degrees(index: int) -> float:
            return math.hypot(self._lats[index] - lat, (self._lngs[index] - lng) * lng_scale)

        get_lat = self._lats.__getitem__
        start = bisect_left(self._indexes_by_lat, lat - MAX_NEAREST_DISTANCE_DEGREES, key=get_lat)
        end = bisect_right(self._indexes_by_lat, lat + MAX_NEAREST_DISTANCE_DEGREES, key=get_lat)
        index = min(self._indexes_by_lat[start:end], key=calculate_distance_degrees, default=None)
        if index is None or calculate_distance_degrees(index) > MAX_NEAREST_DISTANCE_DEGREES:
            return None
        return self._read_row(index)

    def _read_row(self, index: int) -> PostalCodeArea:
        offset = self._offsets[index]
        line = self._content[offset : self._content.index(b"\n", offset)].decode()
        postal_code, lat, lng, area_name = next(csv.reader([line]))
        return PostalCodeArea(
            postal_code=postal_code, lat=float(lat), lng=float(lng), area_name=area_name
        )


@cache
def load_postal_code_table() -> PostalCodeTable:
    return PostalCodeTable((files("itacate.postal_codes") / "data/postal_codes.csv").read_bytes())
