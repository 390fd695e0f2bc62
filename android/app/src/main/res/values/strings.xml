<resources>
    <string name="app_name">Jaeda</string>
</resources>
