<!-- These values equal the colours in src/constants/theme.ts. -->
<resources>
    <color name="bootsplash_background">#F6F8FB</color>
    <color name="primary">#006BC2</color>
</resources>
