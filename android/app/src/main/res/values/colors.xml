<resources>
    <color name="ink">#16181B</color>
</resources>
