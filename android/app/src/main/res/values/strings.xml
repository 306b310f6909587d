<resources>
    <string name="app_name">Curbcard</string>
</resources>
