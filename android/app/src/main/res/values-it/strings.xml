<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from src/locales by `npm run generate:native`. -->
<resources>
    <string name="quick_actions_add_task">Aggiungi attività</string>
    <string name="quick_actions_today">Oggi</string>
    <string name="quick_actions_inbox">Inbox</string>
    <string name="widget_title">Oggi</string>
    <string name="widget_description">Guarda il programma di oggi e aggiungi un’attività.</string>
    <string name="widget_add_task">Aggiungi attività</string>
    <string name="widget_empty_title">Niente in programma</string>
    <string name="widget_empty_action">Smista l’Inbox</string>
    <string name="widget_signed_out_title">La giornata a colpo d’occhio</string>
    <string name="widget_signed_out_action">Accedi a Sunup</string>
    <string name="widget_preview_task1">Inviare la relazione</string>
    <string name="widget_preview_task2">Chiamare l’idraulico</string>
    <string name="widget_preview_task3">Organizzare il weekend</string>
    <plurals name="widget_task_count">
        <item quantity="one">%d attività oggi</item>
        <item quantity="many">%d attività oggi</item>
        <item quantity="other">%d attività oggi</item>
    </plurals>
</resources>
