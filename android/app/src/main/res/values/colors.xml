<resources>
    <color name="brand">#3D2C8D</color>
    <color name="background">#FFFFFF</color>
    <color name="ic_launcher_background">#3D2C8D</color>
</resources>
