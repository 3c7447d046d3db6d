<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@drawable/ic_shortcut_add"
        android:shortcutId="add_task"
        android:shortcutShortLabel="@string/quick_actions_add_task">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="sunup://inbox?capture=1"
            android:targetClass="app.sunup.MainActivity"
            android:targetPackage="app.sunup" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_today"
        android:shortcutId="today"
        android:shortcutShortLabel="@string/quick_actions_today">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="sunup://today"
            android:targetClass="app.sunup.MainActivity"
            android:targetPackage="app.sunup" />
    </shortcut>
    <shortcut
        android:icon="@drawable/ic_shortcut_inbox"
        android:shortcutId="inbox"
        android:shortcutShortLabel="@string/quick_actions_inbox">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="sunup://inbox"
            android:targetClass="app.sunup.MainActivity"
            android:targetPackage="app.sunup" />
    </shortcut>
</shortcuts>
