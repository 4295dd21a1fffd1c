<?xml version="1.0" encoding="utf-8"?>
<!-- The path of assets/icon.svg, cropped to fill a status bar icon. Android uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="44"
    android:viewportHeight="44">
    <group android:translateX="-14" android:translateY="-14">
        <path
            android:pathData="M19.3,37.9 L36,23.4 L52.7,37.9 M26.6,47.4 L36,39.2 L45.4,47.4"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5.4" />
    </group>
</vector>
