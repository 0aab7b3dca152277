<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/canvas</item>
        <!-- The text cursor and selection handles. -->
        <item name="colorAccent">@color/primary</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <!-- Android 12 and later draw the launcher icon on this colour instead. -->
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/canvas</item>
    </style>
</resources>
