<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from src/locales by `npm run generate:native`. -->
<resources>
    <string name="quick_actions_add_task">添加任务</string>
    <string name="quick_actions_today">今天</string>
    <string name="quick_actions_inbox">收件箱</string>
    <string name="widget_title">今天</string>
    <string name="widget_description">查看今天的安排并添加任务。</string>
    <string name="widget_add_task">添加任务</string>
    <string name="widget_empty_title">没有安排</string>
    <string name="widget_empty_action">整理收件箱</string>
    <string name="widget_signed_out_title">今日安排一目了然</string>
    <string name="widget_signed_out_action">登录 Sunup</string>
    <string name="widget_preview_task1">发送报告</string>
    <string name="widget_preview_task2">给水管工打电话</string>
    <string name="widget_preview_task3">安排周末</string>
    <plurals name="widget_task_count">
        <item quantity="other">今天有 %d 项任务</item>
    </plurals>
</resources>
