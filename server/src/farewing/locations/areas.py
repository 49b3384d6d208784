"""Islands and resort areas that travellers search by name, although no town or airport has that name."""

from typing import NamedTuple

from farewing.locations.index import tokenize_text


class Area(NamedTuple):
    airport_codes: list[str]
    # Queries for `search_towns`.
    town_queries: list[str]


AREAS = {
    "algarve": Area(["FAO"], ["Albufeira PT", "Lagos PT", "Faro PT"]),
    "amalfi coast": Area(["NAP"], ["Amalfi IT", "Positano IT"]),
    "azores": Area(["PDL", "TER"], ["Ponta Delgada PT"]),
    "bali": Area(["DPS"], ["Denpasar ID", "Ubud ID", "Kuta ID"]),
    "corsica": Area(["AJA", "BIA", "FSC"], ["Ajaccio FR", "Bastia FR"]),
    "crete": Area(["HER", "CHQ"], ["Heraklion GR", "Chania GR"]),
    "hawaii": Area(["HNL", "OGG", "KOA", "LIH"], ["Honolulu HI", "Kahului HI", "Hilo HI"]),
    "kauai": Area(["LIH"], ["Lihue HI"]),
    "lake como": Area(["MXP", "LIN"], ["Como IT", "Bellagio IT"]),
    "maui": Area(["OGG"], ["Kihei HI", "Kahului HI"]),
    "oahu": Area(["HNL"], ["Honolulu HI"]),
    "sardinia": Area(["CAG", "OLB", "AHO"], ["Cagliari IT", "Olbia IT"]),
    "sicily": Area(["CTA", "PMO"], ["Palermo IT", "Catania IT", "Taormina IT"]),
    "tahiti": Area(["PPT"], ["Papeete PF"]),
    "tuscany": Area(["FLR", "PSA"], ["Florence IT", "Siena IT", "Pisa IT"]),
}


def find_area(name: str) -> Area | None:
    return AREAS.get(" ".join(tokenize_text(name)))
