<resources>
    <string name="app_name">Tapside</string>
</resources>
