<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from src/locales by `npm run generate:native`. -->
<resources>
    <string name="quick_actions_add_task">Ajouter une tâche</string>
    <string name="quick_actions_today">Aujourd’hui</string>
    <string name="quick_actions_inbox">Réception</string>
    <string name="widget_title">Aujourd’hui</string>
    <string name="widget_description">Consultez le programme du jour et ajoutez une tâche.</string>
    <string name="widget_add_task">Ajouter une tâche</string>
    <string name="widget_empty_title">Rien de prévu</string>
    <string name="widget_empty_action">Triez vos tâches</string>
    <string name="widget_signed_out_title">Votre journée en un coup d’œil</string>
    <string name="widget_signed_out_action">Se connecter à Sunup</string>
    <string name="widget_preview_task1">Envoyer le rapport</string>
    <string name="widget_preview_task2">Appeler le plombier</string>
    <string name="widget_preview_task3">Préparer le week-end</string>
    <plurals name="widget_task_count">
        <item quantity="one">%d tâche aujourd’hui</item>
        <item quantity="many">%d tâches aujourd’hui</item>
        <item quantity="other">%d tâches aujourd’hui</item>
    </plurals>
</resources>
