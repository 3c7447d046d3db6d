<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from src/locales by `npm run generate:native`. -->
<resources>
    <string name="quick_actions_add_task">할 일 추가</string>
    <string name="quick_actions_today">오늘</string>
    <string name="quick_actions_inbox">수신함</string>
    <string name="widget_title">오늘</string>
    <string name="widget_description">오늘 계획을 확인하고 할 일을 추가하세요.</string>
    <string name="widget_add_task">할 일 추가</string>
    <string name="widget_empty_title">계획 없음</string>
    <string name="widget_empty_action">수신함 정리하기</string>
    <string name="widget_signed_out_title">하루를 한눈에</string>
    <string name="widget_signed_out_action">Sunup에 로그인</string>
    <string name="widget_preview_task1">보고서 보내기</string>
    <string name="widget_preview_task2">수리 기사에게 전화하기</string>
    <string name="widget_preview_task3">주말 계획 세우기</string>
    <plurals name="widget_task_count">
        <item quantity="other">오늘 할 일 %d개</item>
    </plurals>
</resources>
