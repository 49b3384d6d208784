PUBLIC_ROUTES = ["GET /currencies"]

UNOWNED_TABLES = ["exchange_rates"]
