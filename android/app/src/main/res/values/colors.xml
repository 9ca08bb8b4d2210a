<!-- These repeat src/constants/tokens.js, for what Android draws before JavaScript runs. -->
<resources>
    <color name="page">#FAF8F4</color>
    <color name="primary">#1E6B4E</color>
    <color name="on_primary">#FFFFFF</color>
    <color name="launcher_background">#1E6B4E</color>
</resources>
