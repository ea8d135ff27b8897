import re

from itacate.core.settings import Settings
from tests.support.processes import SERVER_DIRECTORY

DOCUMENT_PATH = SERVER_DIRECTORY.parent / "docs" / "deployment.md"


def format_default(field):
    if field.is_required():
        return "Required"
    if field.default in (None, []):
        return ""
    return f"`{str(field.default).lower() if isinstance(field.default, bool) else field.default}`"


def test_table_lists_every_setting_with_its_default():
    rows = re.findall(r"^\| `([A-Z_]+)` *\| (.*?) *\|", DOCUMENT_PATH.read_text(), re.MULTILINE)

    assert dict(rows) == {
        name.upper(): format_default(field) for name, field in Settings.model_fields.items()
    }
