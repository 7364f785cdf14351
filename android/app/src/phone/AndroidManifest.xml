<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <application>
        <activity
            android:name=".MainActivity"
            android:screenOrientation="portrait" />
    </application>
</manifest>
