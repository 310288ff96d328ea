<resources>
    <color name="accent">#E4760F</color>
    <color name="background">#FFFFFF</color>
    <color name="ic_launcher_background">#E4760F</color>
</resources>
