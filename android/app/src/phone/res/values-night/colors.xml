<resources>
    <color name="page">#16181B</color>
    <color name="meMark">#BCDC64</color>
</resources>
