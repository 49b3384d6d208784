"""The Gmail search that limits reading to travel confirmations. The OAuth scope itself allows all mail."""

from datetime import datetime

# Gmail matches whole words. Words such as "confirmation" and "ticket" would also match other mail.
SUBJECT_TERMS_BY_LANGUAGE = {
    "en": [
        "flight",
        "itinerary",
        "e-ticket",
        "boarding pass",
        "booking",
        "reservation",
        "car rental",
        "car hire",
    ],
    "de": ["Flug", "Buchung", "Buchungsbestätigung", "Reservierung", "Bordkarte", "Mietwagen"],
    "fr": ["votre vol", "réservation", "billet électronique", "carte d'embarquement"],
    "es": ["vuelo", "reserva", "itinerario", "tarjeta de embarque"],
    "pt": ["voo", "itinerário", "cartão de embarque"],
    "it": ["volo", "prenotazione", "carta d'imbarco"],
    "nl": ["vlucht", "boeking", "boekingsbevestiging", "reservering", "instapkaart"],
    "sv": ["flyg", "bokning", "bokningsbekräftelse", "boardingkort"],
    "ru": ["рейс", "бронирование", "бронирования", "маршрутная квитанция", "посадочный талон"],
}


def build_travel_query(received_after: datetime) -> str:
    terms = " OR ".join(f'subject:"{term}"' for terms in SUBJECT_TERMS_BY_LANGUAGE.values() for term in terms)
    # Gmail reads a date in `after:` as Pacific time, but takes epoch seconds as they are.
    return (
        f"(category:reservations OR {terms}) -category:promotions -category:social -in:sent -in:drafts "
        f"after:{int(received_after.timestamp())}"
    )
