PUBLIC_ROUTES = ["GET /realtime"]
