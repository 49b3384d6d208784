PUBLIC_ROUTES = ["GET /locations"]
