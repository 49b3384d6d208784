def build_flight_input(
    number="TP218", route="BOS-LIS", start="2027-03-09T18:05", end="2027-03-10T05:35", **fields
):
    origin, destination = route.split("-")
    return {
        "flightNumber": number,
        "origin": origin,
        "destination": destination,
        "departureLocal": start,
        "arrivalLocal": end,
        **fields,
    }


def post_flight(client, *arguments, **fields):
    body = {"kind": "flight", "segments": [build_flight_input(*arguments, **fields)]}
    return client.post("/bookings/manual", json=body)


def post_hotel(client, check_in, check_out, name="Casa Alfama"):
    hotel = {
        "name": name,
        "location": "LIS",
        "checkInLocal": f"{check_in}T15:00",
        "checkOutLocal": f"{check_out}T11:00",
    }
    return client.post("/bookings/manual", json={"kind": "hotel", "segments": [hotel]})


def put_flights(client, booking_id, *segments):
    body = {"kind": "flight", "confirmationCode": "K7QX2M", "segments": list(segments)}
    return client.put(f"/bookings/{booking_id}", json=body)


def list_trips(client):
    return client.get("/trips").json()["trips"]
