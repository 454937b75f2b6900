<resources>
    <string name="app_name">City Events</string>
</resources>
