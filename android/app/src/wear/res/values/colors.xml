<resources>
    <color name="page">#000000</color>
    <color name="me">#BCDC64</color>
    <color name="opp">#9191F1</color>
    <color name="quiet">#AAABAD</color>
</resources>
