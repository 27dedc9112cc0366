<resources>
    <color name="primary">#C3A1FF</color>
    <color name="background">#0F0F10</color>
</resources>
