<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from src/locales by `npm run generate:native`. -->
<resources>
    <string name="quick_actions_add_task">Lägg till uppgift</string>
    <string name="quick_actions_today">Idag</string>
    <string name="quick_actions_inbox">Inkorg</string>
    <string name="widget_title">Idag</string>
    <string name="widget_description">Se dagens plan och lägg till en uppgift.</string>
    <string name="widget_add_task">Lägg till uppgift</string>
    <string name="widget_empty_title">Inget planerat</string>
    <string name="widget_empty_action">Gå igenom inkorgen</string>
    <string name="widget_signed_out_title">Din dag i korthet</string>
    <string name="widget_signed_out_action">Logga in i Sunup</string>
    <string name="widget_preview_task1">Skicka rapporten</string>
    <string name="widget_preview_task2">Ring rörmokaren</string>
    <string name="widget_preview_task3">Planera helgen</string>
    <plurals name="widget_task_count">
        <item quantity="one">%d uppgift idag</item>
        <item quantity="other">%d uppgifter idag</item>
    </plurals>
</resources>
