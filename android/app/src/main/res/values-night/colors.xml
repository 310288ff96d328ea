<resources>
    <color name="accent">#FF9F43</color>
    <color name="background">#1C1C1E</color>
</resources>
