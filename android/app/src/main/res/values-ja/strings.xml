<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from src/locales by `npm run generate:native`. -->
<resources>
    <string name="quick_actions_add_task">タスクを追加</string>
    <string name="quick_actions_today">今日</string>
    <string name="quick_actions_inbox">受信箱</string>
    <string name="widget_title">今日</string>
    <string name="widget_description">今日の予定を確認し、タスクを追加できます。</string>
    <string name="widget_add_task">タスクを追加</string>
    <string name="widget_empty_title">予定なし</string>
    <string name="widget_empty_action">受信箱を整理</string>
    <string name="widget_signed_out_title">今日の予定をひと目で</string>
    <string name="widget_signed_out_action">Sunupにログイン</string>
    <string name="widget_preview_task1">レポートを送る</string>
    <string name="widget_preview_task2">水道業者に電話する</string>
    <string name="widget_preview_task3">週末の予定を立てる</string>
    <plurals name="widget_task_count">
        <item quantity="other">今日のタスク%d件</item>
    </plurals>
</resources>
