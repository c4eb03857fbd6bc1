<resources>
    <string name="app_name">Nockline</string>
</resources>
