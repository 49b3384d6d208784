PUBLIC_ROUTES = ["GET /airports/{iata}", "GET /airports/{iata}/map", "GET /airports/{iata}/security-waits"]
UNOWNED_ID_ROUTES = ["POST /venues/{venueId}/photos", "DELETE /venues/{venueId}/photos/{photoId}"]
UNOWNED_TABLES = ["imported_airports", "venues"]
