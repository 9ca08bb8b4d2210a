<resources>
    <string name="app_name">Downstep</string>
</resources>
