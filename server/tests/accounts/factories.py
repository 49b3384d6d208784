from datetime import UTC, datetime

PASSPORT_EXPIRY = f"{datetime.now(UTC).year + 4}-05-20"


def build_traveller(**overrides):
    return {
        "firstName": "Maya",
        "lastName": "Okafor",
        "birthDate": "1991-04-18",
        "nationality": "US",
        "passportNo": "A12344417",
        "passportExpiry": PASSPORT_EXPIRY,
        **overrides,
    }


def post_traveller(client, headers, **overrides):
    return client.post("/travellers", json=build_traveller(**overrides), headers=headers)
