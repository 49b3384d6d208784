"""Islands and resort areas that travellers search by name, although no town has that name."""

from farewing.locations.index import tokenize_text
from farewing.locations.schemas import Location
from farewing.locations.towns import search_towns

# The values are queries for `search_towns`.
MAIN_TOWNS_BY_AREA = {
    "algarve": ["Albufeira PT", "Lagos PT", "Faro PT"],
    "amalfi coast": ["Amalfi IT", "Positano IT"],
    "azores": ["Ponta Delgada PT"],
    "bali": ["Denpasar ID", "Ubud ID", "Kuta ID"],
    "corsica": ["Ajaccio FR", "Bastia FR"],
    "crete": ["Heraklion GR", "Chania GR"],
    "hawaii": ["Honolulu HI", "Kahului HI", "Hilo HI"],
    "kauai": ["Lihue HI"],
    "lake como": ["Como IT", "Bellagio IT"],
    "maui": ["Kihei HI", "Kahului HI"],
    "oahu": ["Honolulu HI"],
    "sardinia": ["Cagliari IT", "Olbia IT"],
    "sicily": ["Palermo IT", "Catania IT", "Taormina IT"],
    "tuscany": ["Florence IT", "Siena IT", "Pisa IT"],
}


def find_main_towns(area_name: str) -> list[Location]:
    queries = MAIN_TOWNS_BY_AREA.get(" ".join(tokenize_text(area_name)), [])
    return [town for query in queries for town in search_towns(query, 1)]
