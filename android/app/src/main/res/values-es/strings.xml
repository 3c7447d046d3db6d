<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from src/locales by `npm run generate:native`. -->
<resources>
    <string name="quick_actions_add_task">Añadir tarea</string>
    <string name="quick_actions_today">Hoy</string>
    <string name="quick_actions_inbox">Entrada</string>
    <string name="widget_title">Hoy</string>
    <string name="widget_description">Consulta tus planes de hoy y añade una tarea.</string>
    <string name="widget_add_task">Añadir tarea</string>
    <string name="widget_empty_title">Nada planificado</string>
    <string name="widget_empty_action">Revisa tu bandeja</string>
    <string name="widget_signed_out_title">Tu día de un vistazo</string>
    <string name="widget_signed_out_action">Inicia sesión en Sunup</string>
    <string name="widget_preview_task1">Enviar el informe</string>
    <string name="widget_preview_task2">Llamar al electricista</string>
    <string name="widget_preview_task3">Planear el fin de semana</string>
    <plurals name="widget_task_count">
        <item quantity="one">%d tarea hoy</item>
        <item quantity="many">%d tareas hoy</item>
        <item quantity="other">%d tareas hoy</item>
    </plurals>
</resources>
