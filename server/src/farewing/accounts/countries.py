from functools import cache

from anyascii import anyascii
from babel import Locale

# CLDR regions that ISO 3166-1 does not assign. Kosovo (XK) stays, because it issues passports.
NON_COUNTRY_CODES = {"AC", "CP", "CQ", "DG", "EA", "EU", "EZ", "IC", "QO", "TA", "UN", "XA", "XB", "ZZ"}


@cache
def get_country_names() -> dict[str, str]:
    """Return English names by ISO 3166-1 alpha-2 code, sorted by name."""
    territories = sorted(Locale("en").territories.items(), key=lambda item: anyascii(item[1]))
    return {code: name for code, name in territories if code.isalpha() and code not in NON_COUNTRY_CODES}
