import subprocess
from zipfile import ZipFile

import pytest

from tests.support.processes import SERVER_DIRECTORY


@pytest.fixture(scope="module")
def wheel_paths(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("wheel")
    subprocess.run(
        ["poetry", "build", "--format", "wheel", "--output", output_directory],
        cwd=SERVER_DIRECTORY,
        check=True,
    )
    with ZipFile(next(output_directory.glob("*.whl"))) as wheel:
        return {path for path in wheel.namelist() if ".dist-info/" not in path}


@pytest.mark.parametrize(
    "pattern",
    [
        "migrations/env.py",
        "migrations/versions/*.py",
        "*/templates/*",
        "moderation/default_prohibited_words.txt",
        "postal_codes/data/postal_codes.csv",
    ],
)
def test_holds_the_files_that_no_module_imports(wheel_paths, pattern):
    source_paths = SERVER_DIRECTORY.glob(f"itacate/{pattern}")
    expected_paths = {path.relative_to(SERVER_DIRECTORY).as_posix() for path in source_paths}

    assert set() < expected_paths <= wheel_paths


def test_holds_nothing_but_the_product_package(wheel_paths):
    assert {path.split("/")[0] for path in wheel_paths} == {"itacate"}
