<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from src/locales by `npm run generate:native`. -->
<resources>
    <string name="quick_actions_add_task">Dodaj zadanie</string>
    <string name="quick_actions_today">Dzisiaj</string>
    <string name="quick_actions_inbox">Skrzynka</string>
    <string name="widget_title">Dzisiaj</string>
    <string name="widget_description">Zobacz plan na dzisiaj i dodaj zadanie.</string>
    <string name="widget_add_task">Dodaj zadanie</string>
    <string name="widget_empty_title">Nic w planie</string>
    <string name="widget_empty_action">Przejrzyj skrzynkę</string>
    <string name="widget_signed_out_title">Twój dzień w skrócie</string>
    <string name="widget_signed_out_action">Zaloguj się do Sunup</string>
    <string name="widget_preview_task1">Wysłać raport</string>
    <string name="widget_preview_task2">Zadzwonić do hydraulika</string>
    <string name="widget_preview_task3">Zaplanować weekend</string>
    <plurals name="widget_task_count">
        <item quantity="one">%d zadanie na dzisiaj</item>
        <item quantity="few">%d zadania na dzisiaj</item>
        <item quantity="many">%d zadań na dzisiaj</item>
        <item quantity="other">%d zadania na dzisiaj</item>
    </plurals>
</resources>
