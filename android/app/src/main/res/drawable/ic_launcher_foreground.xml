<?xml version="1.0" encoding="utf-8"?>
<!-- The same paths as ios/app-icon.svg, inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:rotation="-7">
        <path
            android:name="badge"
            android:pathData="M46,40 H36 a4.5,4.5 0 0 0 -4.5,4.5 V67.5 a4.5,4.5 0 0 0 4.5,4.5 H72 a4.5,4.5 0 0 0 4.5,-4.5 V44.5 a4.5,4.5 0 0 0 -4.5,-4.5 H62 M58.5,54.5 H69.5 M58.5,62 H65.5"
            android:strokeColor="@color/lapel_accent"
            android:strokeLineCap="round"
            android:strokeWidth="3.6" />
        <path
            android:name="portrait"
            android:fillColor="@color/lapel_accent"
            android:pathData="M40.5,52.2 a4.2,4.2 0 1 0 8.4,0 a4.2,4.2 0 1 0 -8.4,0 Z M38.2,65.6 a1,1 0 0 1 -1,-1 a7.5,6.3 0 0 1 15,0 a1,1 0 0 1 -1,1 Z" />
        <path
            android:name="clip"
            android:fillColor="@color/lapel_title"
            android:pathData="M50.5,34.5 a3.5,3.5 0 0 1 7,0 V42.5 a3.5,3.5 0 0 1 -7,0 Z" />
    </group>
</vector>
