<resources>
    <color name="canvas">#F7F6F2</color>
    <color name="accent">#2450D0</color>
</resources>
