PUBLIC_ROUTES = ["GET /photos/{name}"]
