<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from src/locales by `npm run generate:native`. -->
<resources>
    <string name="quick_actions_add_task">Aufgabe hinzufügen</string>
    <string name="quick_actions_today">Heute</string>
    <string name="quick_actions_inbox">Eingang</string>
    <string name="widget_title">Heute</string>
    <string name="widget_description">Sieh, was heute ansteht, und füge Aufgaben hinzu.</string>
    <string name="widget_add_task">Aufgabe hinzufügen</string>
    <string name="widget_empty_title">Nichts geplant</string>
    <string name="widget_empty_action">Eingang sichten</string>
    <string name="widget_signed_out_title">Dein Tag auf einen Blick</string>
    <string name="widget_signed_out_action">Bei Sunup anmelden</string>
    <string name="widget_preview_task1">Bericht abschicken</string>
    <string name="widget_preview_task2">Klempner anrufen</string>
    <string name="widget_preview_task3">Wochenende planen</string>
    <plurals name="widget_task_count">
        <item quantity="one">%d Aufgabe heute</item>
        <item quantity="other">%d Aufgaben heute</item>
    </plurals>
</resources>
