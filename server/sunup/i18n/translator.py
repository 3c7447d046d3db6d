"""Reads locales/<language>/<area>.json, in the app's format: `{{name}}`, `key_one`."""

import json
import re
from functools import cache
from pathlib import Path

from babel import Locale

LOCALES_DIRECTORY = Path(__file__).parent / "locales"
LANGUAGES = (
    "en",
    "de",
    "fr",
    "es",
    "it",
    "pt",
    "nl",
    "pl",
    "sv",
    "ja",
    "ko",
    "zh-Hans",
)
FALLBACK_LANGUAGE = "en"
PLACEHOLDER_PATTERN = re.compile(r"\{\{(\w+)\}\}")


def get_primary_subtag(locale: str) -> str:
    return re.split("[-_]", locale)[0].lower()


def resolve_language(locale: str | None) -> str:
    """Return the supported language for a BCP 47 tag such as `pt-BR`."""
    subtag = get_primary_subtag(locale or FALLBACK_LANGUAGE)
    matches = (
        language for language in LANGUAGES if get_primary_subtag(language) == subtag
    )
    return next(matches, FALLBACK_LANGUAGE)


@cache
def load_catalog(language: str) -> dict[str, str]:
    return {
        f"{path.stem}.{key}": template
        for path in (LOCALES_DIRECTORY / language).glob("*.json")
        for key, template in json.loads(path.read_text(encoding="utf-8")).items()
    }


@cache
def load_locale(language: str) -> Locale:
    return Locale.parse(language, sep="-")


def find_template(language: str, key: str, count: int | None) -> str | None:
    if count is not None:
        key = f"{key}_{load_locale(language).plural_form(count)}"
    return load_catalog(language).get(key)


def translate(
    locale: str | None, key: str, count: int | None = None, **values: object
) -> str:
    """`key` has the form `<area>.<name>`. `count` selects the CLDR plural form."""
    template = find_template(resolve_language(locale), key, count) or find_template(
        FALLBACK_LANGUAGE, key, count
    )
    if template is None:
        raise KeyError(f"no {FALLBACK_LANGUAGE} text for key {key} with count {count}")
    values["count"] = count
    return PLACEHOLDER_PATTERN.sub(lambda match: str(values[match[1]]), template)
