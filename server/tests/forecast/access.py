PUBLIC_ROUTES = ["GET /forecast"]

UNOWNED_TABLES = ["forecast_policies"]
