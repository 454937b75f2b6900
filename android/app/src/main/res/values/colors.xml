<resources>
    <color name="ground">#F4ECF2</color>
    <color name="accent_text">#8A4700</color>
    <color name="icon_ground">#1A0E20</color>
</resources>
