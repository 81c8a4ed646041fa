<resources>
    <color name="window_background">#11110E</color>
</resources>
