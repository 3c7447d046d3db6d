<?xml version="1.0" encoding="utf-8"?>
<!-- The widget picker shows this layout's default count and task titles. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:baselineAligned="false"
    android:layoutDirection="ltr"
    android:orientation="horizontal">

    <LinearLayout
        android:layout_width="104dp"
        android:layout_height="match_parent"
        android:background="@drawable/widget_panel_background"
        android:orientation="vertical"
        android:padding="12dp">

        <TextView
            android:layout_width="match_parent"
            android:layout_height="24dp"
            android:autoSizeMaxTextSize="16sp"
            android:autoSizeMinTextSize="8sp"
            android:autoSizeTextType="uniform"
            android:gravity="bottom"
            android:maxLines="1"
            android:paddingHorizontal="4dp"
            android:text="@string/widget_title"
            android:textColor="@color/on_primary_container"
            android:textStyle="bold" />

        <TextView
            android:id="@+id/task_count"
            android:layout_width="match_parent"
            android:layout_height="0dp"
            android:layout_weight="1"
            android:autoSizeMaxTextSize="44sp"
            android:autoSizeMinTextSize="8sp"
            android:autoSizeTextType="uniform"
            android:fontFamily="sans-serif-black"
            android:includeFontPadding="false"
            android:maxLines="1"
            android:paddingHorizontal="4dp"
            android:text="3"
            android:textColor="@color/on_primary_container" />

        <ImageButton
            android:id="@+id/add_button"
            android:layout_width="48dp"
            android:layout_height="48dp"
            android:background="?android:attr/selectableItemBackgroundBorderless"
            android:contentDescription="@string/widget_add_task"
            android:src="@drawable/ic_widget_add" />
    </LinearLayout>

    <LinearLayout
        android:id="@+id/task_list"
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_weight="1"
        android:gravity="center_vertical"
        android:orientation="vertical"
        android:paddingVertical="16dp"
        android:weightSum="3">

        <TextView
            android:id="@+id/task_row_1"
            style="@style/WidgetTaskRow"
            android:text="@string/widget_preview_task1" />

        <TextView
            android:id="@+id/task_row_2"
            style="@style/WidgetTaskRow"
            android:text="@string/widget_preview_task2" />

        <TextView
            android:id="@+id/task_row_3"
            style="@style/WidgetTaskRow"
            android:text="@string/widget_preview_task3" />
    </LinearLayout>

    <LinearLayout
        android:id="@+id/empty_state"
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_weight="1"
        android:gravity="center"
        android:orientation="vertical"
        android:padding="8dp"
        android:visibility="gone">

        <ImageView
            android:layout_width="40dp"
            android:layout_height="40dp"
            android:importantForAccessibility="no"
            android:src="@mipmap/ic_launcher" />

        <TextView
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:layout_marginTop="6dp"
            android:gravity="center"
            android:text="@string/widget_empty_title"
            android:textColor="@color/on_surface"
            android:textSize="16sp"
            android:textStyle="bold" />

        <TextView
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:fontFamily="sans-serif-medium"
            android:gravity="center"
            android:text="@string/widget_empty_action"
            android:textColor="@color/primary"
            android:textSize="13sp" />
    </LinearLayout>
</LinearLayout>
