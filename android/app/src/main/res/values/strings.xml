<resources>
    <string name="app_name">Sevenish</string>
</resources>
