<resources>
    <string name="app_name">CityEvents</string>
</resources>
