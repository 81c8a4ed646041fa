<resources>
    <color name="brand">#FFCE1F</color>
    <color name="window_background">#FFFFFF</color>
</resources>
