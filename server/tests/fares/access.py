PUBLIC_ROUTES = ["GET /fares/calendar", "GET /fares/destinations", "GET /fares/meet-up"]
UNOWNED_TABLES = ["daily_fares", "searched_fares"]
