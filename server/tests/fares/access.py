PUBLIC_ROUTES = ["GET /fares/calendar", "GET /fares/destinations"]
UNOWNED_TABLES = ["daily_fares", "searched_fares"]
