<resources>
    <color name="ground">#ffffff</color>
    <color name="accent">#00756f</color>
    <color name="ic_launcher_background">#00756f</color>
</resources>
