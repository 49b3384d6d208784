<resources>
    <string name="app_name">Farewing</string>
</resources>
