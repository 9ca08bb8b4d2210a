<resources>
    <color name="page">#0F1720</color>
    <color name="primary">#5CC79A</color>
    <color name="on_primary">#07241A</color>
</resources>
