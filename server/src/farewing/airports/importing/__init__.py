"""Turns an OpenStreetMap indoor extract into an airport guide. The API process never imports this package."""
