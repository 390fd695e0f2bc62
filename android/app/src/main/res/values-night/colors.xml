<resources>
    <color name="bootsplash_background">#0B0F18</color>
    <color name="primary">#4DB8FF</color>
</resources>
