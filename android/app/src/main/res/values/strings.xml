<resources>
    <string name="app_name">Backtime</string>
</resources>
