<resources>
    <string name="app_name">Effleur</string>
</resources>
