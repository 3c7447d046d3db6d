<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from src/locales by `npm run generate:native`. -->
<resources>
    <string name="quick_actions_add_task">Taak toevoegen</string>
    <string name="quick_actions_today">Vandaag</string>
    <string name="quick_actions_inbox">Inbox</string>
    <string name="widget_title">Vandaag</string>
    <string name="widget_description">Bekijk je planning voor vandaag en voeg een taak toe.</string>
    <string name="widget_add_task">Taak toevoegen</string>
    <string name="widget_empty_title">Niets gepland</string>
    <string name="widget_empty_action">Neem je inbox door</string>
    <string name="widget_signed_out_title">Je dag in één oogopslag</string>
    <string name="widget_signed_out_action">Log in bij Sunup</string>
    <string name="widget_preview_task1">Verslag versturen</string>
    <string name="widget_preview_task2">Loodgieter bellen</string>
    <string name="widget_preview_task3">Weekend plannen</string>
    <plurals name="widget_task_count">
        <item quantity="one">%d taak vandaag</item>
        <item quantity="other">%d taken vandaag</item>
    </plurals>
</resources>
