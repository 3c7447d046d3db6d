<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.35"
        android:scaleY="0.35"
        android:translateX="-4.8"
        android:translateY="-4.4">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M32.1 49.5a16 16 0 0 1 31.8 0H62.5a7.5 7.5 0 0 0 -6.6 3.9L53.9 57H42.1l-2 -3.6a7.5 7.5 0 0 0 -6.6 -3.9z" />
        <path
            android:pathData="M48 19v7M25.4 28.4l5 5M70.6 28.4l-5 5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M21 53h12.5a4 4 0 0 1 3.5 2.1l1.8 3.3a4 4 0 0 0 3.5 2.1h11.4a4 4 0 0 0 3.5 -2.1l1.8 -3.3a4 4 0 0 1 3.5 -2.1H75a3 3 0 0 1 3 3v11a10 10 0 0 1 -10 10H28a10 10 0 0 1 -10 -10V56a3 3 0 0 1 3 -3z" />
    </group>
</vector>
