<resources>
    <color name="window_background">#F6F7FB</color>
    <color name="accent">#2F52D6</color>
</resources>
