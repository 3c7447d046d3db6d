<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="#D7F5E6"
        android:pathData="M2 24a22 22 0 0 1 44 0a22 22 0 0 1 -44 0z" />
    <group
        android:translateX="12"
        android:translateY="12">
        <path
            android:pathData="M8 12a4 4 0 0 1 8 0a4 4 0 0 1 -8 0zM12 2v2M12 20v2M2 12h2M20 12h2M4.9 4.9l1.4 1.4M17.7 17.7l1.4 1.4M6.3 17.7l-1.4 1.4M19.1 4.9l-1.4 1.4"
            android:strokeColor="#065F46"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
