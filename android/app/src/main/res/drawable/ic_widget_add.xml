<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="40dp"
    android:height="40dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/primary"
        android:pathData="M0 24a24 24 0 0 1 48 0a24 24 0 0 1 -48 0z" />
    <path
        android:pathData="M16 24h16M24 16v16"
        android:strokeColor="@color/on_primary"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.5" />
</vector>
