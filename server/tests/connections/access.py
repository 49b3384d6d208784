PUBLIC_ROUTES = ["GET /connections/estimate"]
