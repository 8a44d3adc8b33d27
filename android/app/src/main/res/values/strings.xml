<resources>
    <string name="app_name">Nightround</string>
</resources>
