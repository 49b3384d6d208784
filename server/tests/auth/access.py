PUBLIC_ROUTES = ["POST /auth/apple", "POST /auth/email", "POST /auth/email/code"]
