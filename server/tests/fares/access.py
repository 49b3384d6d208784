UNOWNED_TABLES = ["daily_fares", "searched_fares"]
