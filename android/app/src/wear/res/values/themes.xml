<resources>
    <!-- The app handles the back swipe itself, so that a stray one cannot close a match. -->
    <style name="Theme.Tapside" parent="Theme.AppCompat.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/page</item>
        <item name="android:windowSwipeToDismiss">false</item>
    </style>

    <style name="Theme.Tapside.Splash" parent="Theme.SplashScreen">
        <item name="android:windowSwipeToDismiss">false</item>
        <item name="postSplashScreenTheme">@style/Theme.Tapside</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/splash_icon</item>
        <item name="windowSplashScreenBackground">@color/page</item>
    </style>
</resources>
