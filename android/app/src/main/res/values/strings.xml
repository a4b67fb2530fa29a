<resources>
    <string name="app_name">Layby</string>
</resources>
