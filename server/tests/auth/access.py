PUBLIC_ROUTES = [
    "POST /auth/apple",
    "POST /auth/apple/notifications",
    "POST /auth/email",
    "POST /auth/email/code",
]
