<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Also the launch screen. Android 12 and later take it only if it is a plain colour, and add the icon. -->
        <item name="android:windowBackground">@color/ground</item>
        <item name="android:windowLightStatusBar">@bool/ground_is_light</item>
        <item name="android:statusBarColor">@color/ground</item>
        <item name="colorPrimary">@color/accent</item>
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>
</resources>
