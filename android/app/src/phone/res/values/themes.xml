<resources>
    <style name="Theme.Tapside" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/page</item>
        <item name="colorAccent">@color/meMark</item>
    </style>

    <style name="Theme.Tapside.Splash" parent="Theme.SplashScreen">
        <item name="postSplashScreenTheme">@style/Theme.Tapside</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/splash_icon</item>
        <item name="windowSplashScreenBackground">@color/ink</item>
    </style>
</resources>
