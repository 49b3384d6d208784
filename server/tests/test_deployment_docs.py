import re
from pathlib import Path

from farewing.settings import Settings

DOCUMENT_PATH = Path(__file__).parents[2] / "docs" / "deployment.md"


def test_every_setting_has_a_table_row():
    first_cells = re.findall(r"^\|([^|]*)", DOCUMENT_PATH.read_text(), re.MULTILINE)
    documented_names = set(re.findall(r"`(\w+)`", "".join(first_cells)))

    assert {name.upper() for name in Settings.model_fields} - documented_names == set()
