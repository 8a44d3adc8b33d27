<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M50.5 33.3A21 21 0 1 0 74.7 57.5A17.5 17.5 0 0 1 50.5 33.3Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="linear"
                android:startX="33"
                android:startY="33"
                android:startColor="#FFC685"
                android:endX="70"
                android:endY="75"
                android:endColor="#FF9526" />
        </aapt:attr>
    </path>
    <path android:fillColor="#F2F5F8" android:pathData="M66 35Q67 41 73 42Q67 43 66 49Q65 43 59 42Q65 41 66 35Z" />
</vector>
