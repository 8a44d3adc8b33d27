<resources>
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <!-- Also the background of the launch screen. -->
        <item name="android:windowBackground">@color/app_background</item>
        <item name="android:statusBarColor">@color/app_background</item>
        <item name="android:navigationBarColor">@color/app_background</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="colorAccent">@color/app_primary</item>
    </style>
</resources>
