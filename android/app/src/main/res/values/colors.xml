<resources>
    <color name="app_background">#0B0F14</color>
    <color name="app_primary">#FFA13D</color>
</resources>
