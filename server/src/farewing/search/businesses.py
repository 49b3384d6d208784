"""Recognizes one hotel or rental branch in the differing descriptions that providers give of it."""

import hashlib
import re
from collections import defaultdict
from collections.abc import Hashable
from functools import lru_cache

from farewing.locations.distance import compute_distance_km
from farewing.locations.index import tokenize_text
from farewing.providers.offers import ProviderBusiness

# A business farther than this from the searched location does not answer the query.
MAX_SEARCH_RADIUS_KM = 100
MAX_COORDINATE_ERROR_KM = 0.25
GENERIC_WORDS = frozenset(["and", "hotel", "room", "the"])


@lru_cache(maxsize=10_000)
def normalize_name(name: str) -> str:
    """Return text that is equal for names that differ in case, accents, word order or generic words."""
    tokens = set(tokenize_text(name))
    return " ".join(sorted(tokens - GENERIC_WORDS or tokens))


@lru_cache(maxsize=10_000, typed=True)
def compute_stable_id(*parts: Hashable) -> str:
    return hashlib.blake2b(repr(parts).encode(), digest_size=6).hexdigest()


class BusinessMatcher:
    """Gives one id to descriptions with the same normalized name and nearly the same coordinates."""

    def __init__(self) -> None:
        self._businesses_by_name: dict[str, dict[str, ProviderBusiness]] = defaultdict(dict)

    def assign_id(self, business: ProviderBusiness) -> str:
        name = normalize_name(business.name)
        businesses_by_id = self._businesses_by_name[name]
        for business_id, known_business in businesses_by_id.items():
            if compute_distance_km(business, known_business) <= MAX_COORDINATE_ERROR_KM:
                return business_id

        # Providers agree on a house number more often than on rounded coordinates, so an id that is based on
        # it does not depend on which provider answers first.
        house_number = re.search(r"\d+", business.address)
        address_key = house_number[0] if house_number else (round(business.lat, 2), round(business.lon, 2))
        business_id = compute_stable_id(name, address_key)
        if business_id in businesses_by_id:
            business_id = compute_stable_id(name, round(business.lat, 3), round(business.lon, 3))
        businesses_by_id[business_id] = business
        return business_id
