import csv
from importlib.resources import files

from itacate.postal_codes.table import load_postal_code_table


def read_rows():
    path = files("itacate.postal_codes") / "data/postal_codes.csv"
    return list(csv.DictReader(path.read_text(encoding="utf-8").splitlines()))


def test_table_is_national_and_sorted_without_duplicates():
    postal_codes = [row["postal_code"] for row in read_rows()]

    assert len(postal_codes) > 32_000
    assert postal_codes == sorted(set(postal_codes))


def test_every_point_is_within_the_bounds_of_mexico():
    outliers = [
        row
        for row in read_rows()
        if not (14 < float(row["lat"]) < 33 and -119 < float(row["lng"]) < -86)
    ]

    assert outliers == []


def test_finds_first_and_last_row():
    rows = read_rows()

    for row in (rows[0], rows[-1]):
        area = load_postal_code_table().find_by_code(row["postal_code"])
        assert area.area_name == row["area_name"]
