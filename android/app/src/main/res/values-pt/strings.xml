<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from src/locales by `npm run generate:native`. -->
<resources>
    <string name="quick_actions_add_task">Adicionar tarefa</string>
    <string name="quick_actions_today">Hoje</string>
    <string name="quick_actions_inbox">Entrada</string>
    <string name="widget_title">Hoje</string>
    <string name="widget_description">Veja os planos de hoje e adicione uma tarefa.</string>
    <string name="widget_add_task">Adicionar tarefa</string>
    <string name="widget_empty_title">Nada planejado</string>
    <string name="widget_empty_action">Revise sua Entrada</string>
    <string name="widget_signed_out_title">Seu dia em resumo</string>
    <string name="widget_signed_out_action">Entre no Sunup</string>
    <string name="widget_preview_task1">Enviar o relatório</string>
    <string name="widget_preview_task2">Ligar para o encanador</string>
    <string name="widget_preview_task3">Planejar o fim de semana</string>
    <plurals name="widget_task_count">
        <item quantity="one">%d tarefa hoje</item>
        <item quantity="many">%d tarefas hoje</item>
        <item quantity="other">%d tarefas hoje</item>
    </plurals>
</resources>
