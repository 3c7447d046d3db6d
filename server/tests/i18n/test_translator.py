import pytest

from sunup.i18n.translator import resolve_language, translate


@pytest.mark.parametrize(
    ("locale", "expected_language"),
    [
        ("de", "de"),
        ("pt-BR", "pt"),
        ("FR_ca", "fr"),
        ("zh-CN", "zh-Hans"),
        ("fi", "en"),
        (None, "en"),
    ],
)
def test_locale_resolves_to_a_supported_language(locale, expected_language):
    assert resolve_language(locale) == expected_language


@pytest.mark.parametrize(
    ("count", "expected_ending"), [(1, "1 minute."), (10, "10 minutes.")]
)
def test_count_selects_the_plural_form(count, expected_ending):
    assert translate("en", "auth.codeInstructions", count=count).endswith(
        expected_ending
    )


def test_placeholder_in_a_value_stays_text():
    assert (
        translate("en", "auth.codeSubject", code="{{count}}")
        == "{{count}} is your Sunup code"
    )


@pytest.mark.parametrize(
    ("locale", "count", "expected_text"),
    [
        ("pl-PL", 1, "1 zadanie na dzisiaj"),
        ("pl-PL", 12, "12 zadań na dzisiaj"),
        ("pl-PL", 22, "22 zadania na dzisiaj"),
        ("fr-CA", 0, "0 tâche aujourd’hui"),
        ("zh-CN", 1, "今天有 1 项任务"),
    ],
)
def test_plural_form_follows_the_rules_of_the_locale(locale, count, expected_text):
    assert translate(locale, "push.summaryToday", count=count) == expected_text
