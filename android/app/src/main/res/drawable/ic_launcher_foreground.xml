<?xml version="1.0" encoding="utf-8"?>
<!-- The path of assets/icon.svg, centred so that it fills the 72 dp that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="18" android:translateY="18">
        <path
            android:pathData="M19.3,37.9 L36,23.4 L52.7,37.9 M26.6,47.4 L36,39.2 L45.4,47.4"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5.4" />
    </group>
</vector>
