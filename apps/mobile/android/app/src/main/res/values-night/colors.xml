<resources>
    <color name="canvas">#111318</color>
    <color name="accent">#8FABFF</color>
</resources>
