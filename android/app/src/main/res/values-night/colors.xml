<resources>
    <color name="ground">#1A0E20</color>
    <color name="accent_text">#FFC14D</color>
</resources>
