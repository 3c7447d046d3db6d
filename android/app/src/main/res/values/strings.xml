<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from src/locales by `npm run generate:native`. -->
<resources>
    <string name="quick_actions_add_task">Add task</string>
    <string name="quick_actions_today">Today</string>
    <string name="quick_actions_inbox">Inbox</string>
    <string name="widget_title">Today</string>
    <string name="widget_description">See what’s planned for today and add a task.</string>
    <string name="widget_add_task">Add task</string>
    <string name="widget_empty_title">Nothing planned</string>
    <string name="widget_empty_action">Review your inbox</string>
    <string name="widget_signed_out_title">Your day at a glance</string>
    <string name="widget_signed_out_action">Sign in to Sunup</string>
    <string name="widget_preview_task1">Send the report</string>
    <string name="widget_preview_task2">Call the plumber</string>
    <string name="widget_preview_task3">Plan the weekend</string>
    <plurals name="widget_task_count">
        <item quantity="one">%d task today</item>
        <item quantity="other">%d tasks today</item>
    </plurals>
</resources>
