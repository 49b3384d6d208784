<resources>
    <color name="accent">#8FA8FF</color>
    <color name="page">#0C0F14</color>
</resources>
