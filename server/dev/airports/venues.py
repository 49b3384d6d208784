"""Invented businesses for the sample layouts."""

from dataclasses import dataclass


@dataclass(frozen=True)
class SampleVenue:
    name: str
    tags: dict[str, str]
    opening_hours: str
    photo_stems: tuple[str, ...] = ()


COFFEE_TAGS = {"amenity": "cafe", "cuisine": "coffee_shop"}

AIRSIDE_VENUES = [
    SampleVenue("Harbor Roasters", COFFEE_TAGS, "04:30-22:00", ("espresso-in-red-cup", "stack-of-pancakes")),
    SampleVenue("Paper Plane Books", {"shop": "books"}, "06:00-21:00", ("books-with-lavender",)),
    SampleVenue(
        "Beacon Diner",
        {"amenity": "restaurant", "cuisine": "breakfast"},
        "24/7",
        ("stack-of-pancakes", "espresso-in-red-cup"),
    ),
    SampleVenue(
        "Stride", {"shop": "shoes"}, "Mo-Sa 07:00-21:00; Su 09:00-18:00", ("sneaker-on-lit-display",)
    ),
    SampleVenue(
        "Nori Bar",
        {"amenity": "restaurant", "cuisine": "sushi"},
        "10:00-22:30",
        ("sushi-rolls-and-chopsticks",),
    ),
    SampleVenue("Shutter & Sound", {"shop": "electronics"}, "06:00-22:00", ("instant-camera",)),
    SampleVenue(
        "Last Call", {"amenity": "bar"}, "Mo-Th 12:00-23:00; Fr-Su 12:00-01:00", ("cocktail-on-beach",)
    ),
    SampleVenue("Meridian Exchange", {"amenity": "bureau_de_change"}, "05:00-23:00"),
]
LANDSIDE_VENUES = [
    SampleVenue("First Light Coffee", COFFEE_TAGS, "03:30-20:00", ("espresso-in-red-cup",)),
    SampleVenue("Terminal Pharmacy", {"amenity": "pharmacy"}, "Mo-Fr 07:00-20:00; Sa 08:00-14:00"),
]
LOUNGE = SampleVenue(
    "Cirrus Lounge", {"amenity": "lounge"}, "05:00-23:00", ("tan-leather-sofa", "cocktail-on-beach")
)

SAMPLE_VENUES = {venue.name: venue for venue in [*AIRSIDE_VENUES, *LANDSIDE_VENUES, LOUNGE]}
