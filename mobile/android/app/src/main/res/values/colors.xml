<resources>
    <color name="brand">#5B21D0</color>
    <color name="primary">#5B21D0</color>
    <color name="background">#F7F7F9</color>
</resources>
