<resources>
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <!-- Also the background of the launch screen. -->
        <item name="android:windowBackground">@color/lapel_background</item>
        <!-- Tints text cursors, dialog buttons and the date picker. -->
        <item name="colorAccent">@color/lapel_accent</item>
        <!-- AppCompat's default drawable can throw a NullPointerException in a TextInput. -->
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>
</resources>
