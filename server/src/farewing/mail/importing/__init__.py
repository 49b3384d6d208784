"""Turns stored messages into bookings. Only the worker imports this package."""
