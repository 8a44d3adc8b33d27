<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-30" android:translateY="-30">
        <path android:fillColor="#FFFFFF" android:pathData="M50.5 33.3A21 21 0 1 0 74.7 57.5A17.5 17.5 0 0 1 50.5 33.3Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M66 35Q67 41 73 42Q67 43 66 49Q65 43 59 42Q65 41 66 35Z" />
    </group>
</vector>
