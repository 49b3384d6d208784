<resources>
    <color name="accent">#1344FF</color>
    <color name="page">#F1F3F5</color>
    <color name="launcher_background">#1344FF</color>
</resources>
