<resources>
    <string name="app_name">Switchback</string>
</resources>
