PUBLIC_ROUTES = ["GET /health"]
