PUBLIC_ROUTES = ["POST /searches", "GET /offers", "GET /offers/{offer_id}"]
