<resources>
    <string name="app_name">Kinlatch</string>
</resources>
