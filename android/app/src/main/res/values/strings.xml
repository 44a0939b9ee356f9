<resources>
    <string name="app_name">Chainring</string>
</resources>
