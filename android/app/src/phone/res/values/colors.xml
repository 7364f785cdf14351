<resources>
    <color name="page">#F4F4F5</color>
    <color name="meMark">#677C37</color>
</resources>
