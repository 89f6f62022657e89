<resources>
    <color name="canvas">#040B11</color>
</resources>
