# /// script
# dependencies = ["fonttools>=4.50,<5"]
# ///
"""`pipx run scripts/derive_fonts.py DIRECTORY`: writes assets/fonts from the Pretendard OTF files in DIRECTORY.

Pretendard draws "7x2" with a multiplication sign and "->" as an arrow, which falsifies addresses and codes.
The `calt` and `clig` features do this, and React Native's `fontVariant` can disable neither. The licence
reserves the name Pretendard for unmodified files.
"""

import sys
from pathlib import Path

from fontTools.ttLib import TTFont

OUTPUT_DIRECTORY = Path("assets/fonts")
WEIGHTS = ["Regular", "Medium", "SemiBold", "Bold"]
# Family, unique identifier, full name, PostScript name and typographic family.
FAMILY_NAME_IDS = {1, 3, 4, 6, 16}
POSTSCRIPT_NAME_IDS = {3, 6}

# The GSUB lookup indexes are those of this version.
SOURCE_VERSION = "1.309"
ARROW_LOOKUP_INDEXES = [14, 76]
ALTERNATES_LOOKUP_INDEX = 77


def get_subtables(font: TTFont, lookup_index: int) -> list:
    return font["GSUB"].table.LookupList.Lookup[lookup_index].SubTable


def remove_substitutions(font: TTFont) -> None:
    for lookup_index in ARROW_LOOKUP_INDEXES:
        for subtable in get_subtables(font, lookup_index):
            subtable.ligatures.clear()
    for subtable in get_subtables(font, ALTERNATES_LOOKUP_INDEX):
        del subtable.mapping[font.getBestCmap()[ord("x")]]


def rename_font(font: TTFont, weight: str) -> None:
    for record in font["name"].names:
        if record.nameID in FAMILY_NAME_IDS:
            family = "FarewingSans" if record.nameID in POSTSCRIPT_NAME_IDS else "Farewing Sans"
            record.string = str(record).replace("Pretendard", family)
    cff = font["CFF "].cff
    top_dict = cff[0]
    cff.fontNames = [f"FarewingSans-{weight}"]
    top_dict.FamilyName = "Farewing Sans"
    top_dict.FullName = f"Farewing Sans {weight}"
    for font_dict in top_dict.FDArray:
        font_dict.FontName = f"FarewingSans-{weight}"


def main(source_directory: Path) -> None:
    for weight in WEIGHTS:
        source_path = source_directory / f"Pretendard-{weight}.otf"
        font = TTFont(source_path, recalcBBoxes=False, recalcTimestamp=False)
        version = f"{font['head'].fontRevision:.3f}"
        if version != SOURCE_VERSION:
            sys.exit(f"{source_path} has version {version}, expected {SOURCE_VERSION}")
        remove_substitutions(font)
        rename_font(font, weight)
        font.save(OUTPUT_DIRECTORY / f"FarewingSans-{weight}.otf")


if __name__ == "__main__":
    main(Path(sys.argv[1]))
