<resources>
    <color name="brand">#B9ABFF</color>
    <color name="background">#14111F</color>
    <color name="ic_launcher_background">#3D2C8D</color>
</resources>
