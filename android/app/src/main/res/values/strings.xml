<resources>
    <string name="app_name">Farewing</string>
    <string name="widget_trips_label">Trips</string>
    <string name="widget_trips_description">Your next flight, hotel or car, with its countdown and gate.</string>
    <string name="widget_alerts_label">Price alerts</string>
    <string name="widget_alerts_description">The three latest changes in the prices you watch.</string>
</resources>
