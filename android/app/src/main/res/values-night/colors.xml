<resources>
    <color name="window_background">#0B0D12</color>
    <color name="accent">#A3B6FF</color>
</resources>
