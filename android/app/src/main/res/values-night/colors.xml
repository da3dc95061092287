<resources>
    <color name="ground">#1f2021</color>
    <color name="accent">#4fd6cd</color>
</resources>
