<resources>
    <string name="app_name">Ridgecap</string>
</resources>
