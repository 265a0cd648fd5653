<resources>
    <string name="app_name">错题本</string>
</resources>
