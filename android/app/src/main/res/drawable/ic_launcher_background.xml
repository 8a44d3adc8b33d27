<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#4A3117" android:centerColor="#171A1F" android:endColor="#0B0F14" />
</shape>
