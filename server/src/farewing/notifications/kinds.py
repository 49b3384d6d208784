from typing import Literal

# The switches of the notification settings. The phone schedules `flightReminders` by itself.
NotificationCategory = Literal[
    "flightStatus", "flightReminders", "priceAlerts", "bookings", "mailImport", "polls"
]

NotificationKind = Literal[
    "gateChange",
    "delay",
    "cancellation",
    "diversion",
    "scheduleChange",
    "baggageBelt",
    "connectionAtRisk",
    "priceDrop",
    "priceRise",
    "bookingConfirmed",
    "bookingFailed",
    "bookingCancelled",
    "bookingPriceDrop",
    "pollVote",
    "pollClosed",
    "mailImported",
    "mailUnrecognized",
    "gmailDisconnected",
]

# The screen that a tap opens.
NotificationTargetType = Literal[
    "flight",
    "laterFlights",
    "trip",
    "alert",
    "booking",
    "poll",
    "mail",
    "gmail",
]

CATEGORIES_BY_KIND: dict[NotificationKind, NotificationCategory] = {
    "gateChange": "flightStatus",
    "delay": "flightStatus",
    "cancellation": "flightStatus",
    "diversion": "flightStatus",
    "scheduleChange": "flightStatus",
    "baggageBelt": "flightStatus",
    "connectionAtRisk": "flightStatus",
    "priceDrop": "priceAlerts",
    "priceRise": "priceAlerts",
    "bookingConfirmed": "bookings",
    "bookingFailed": "bookings",
    "bookingCancelled": "bookings",
    "bookingPriceDrop": "bookings",
    "pollVote": "polls",
    "pollClosed": "polls",
    "mailImported": "mailImport",
    "mailUnrecognized": "mailImport",
    "gmailDisconnected": "mailImport",
}
