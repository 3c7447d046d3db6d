import re

import pytest

from sunup.i18n.translator import (
    FALLBACK_LANGUAGE,
    LANGUAGES,
    LOCALES_DIRECTORY,
    load_catalog,
    load_locale,
)

PLURAL_SUFFIX = re.compile(r"_(zero|one|two|few|many|other)$")


def list_placeholders(template):
    return sorted(re.findall(r"\{\{.*?\}\}", template))


def get_english_template(key):
    """A plural form that English lacks corresponds to the English `other` form."""
    catalog = load_catalog(FALLBACK_LANGUAGE)
    return catalog.get(key) or catalog[PLURAL_SUFFIX.sub("_other", key)]


def test_each_locale_directory_is_a_supported_language():
    assert {path.name for path in LOCALES_DIRECTORY.glob("*/")} == set(LANGUAGES)


@pytest.mark.parametrize("language", LANGUAGES)
def test_catalog_has_exactly_the_english_keys_in_every_plural_form(language):
    categories = {*load_locale(language).plural_form.tags, "other"}
    expected_keys = {
        PLURAL_SUFFIX.sub(f"_{category}", key)
        for key in load_catalog(FALLBACK_LANGUAGE)
        for category in categories
    }

    assert set(load_catalog(language)) == expected_keys


@pytest.mark.parametrize("language", LANGUAGES)
def test_catalog_has_the_placeholders_of_each_english_template(language):
    catalog = load_catalog(language)

    assert {key: list_placeholders(template) for key, template in catalog.items()} == {
        key: list_placeholders(get_english_template(key)) for key in catalog
    }


@pytest.mark.parametrize("language", LANGUAGES)
def test_catalog_has_no_blank_template(language):
    catalog = load_catalog(language)

    assert [key for key, template in catalog.items() if not template.strip()] == []
