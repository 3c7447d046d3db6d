import pytest


@pytest.mark.parametrize(
    ("title", "query"),
    [
        ("Réserver le CAFÉ", "reserver cafe"),
        ("Book the cafe", "CAFÉ"),
        ("Cafe\u0301 beans", "caf\u00e9"),
        ("Straße fegen", "strasse"),
        ("Bilet do Łodzi", "lodz"),
        ("ΟΔΟΣ Ερμού", "οδός"),
        ("Купить МОЛОКО", "молоко"),
        ("牛乳を買う", "牛乳\u3000買"),
        ("ﾊﾟﾝを買う", "パン"),
        ("우유를 사다", "우유"),
        ("Invoice 2027", "２０２７"),
        ("Sam’s present", "sam's"),
        ("Save 50% of pay", "%"),
        ("Save 50% of pay", "％"),
        ("Rename user_id", "_"),
        ("Clean C:\\temp", "\\"),
    ],
)
def test_query_matches_only_its_title(owner, assistant, title, query):
    owner.create_task(title)
    owner.create_task("Unrelated")

    assert assistant.find_titles(query=query) == [title]


def test_words_may_occur_in_different_fields(owner, assistant):
    owner.create_task(
        "Buy paint",
        notes="Matt white",
        projectId=owner.create_project("Home"),
        tagIds=[owner.create_tag("errand")],
    )

    assert assistant.find_titles(query="errand white home paint") == ["Buy paint"]


def test_every_word_must_occur(owner, assistant):
    owner.create_task("Buy paint")

    assert assistant.find_titles(query="buy milk") == []


def test_blank_query_matches_every_task(owner, assistant):
    owner.create_task("Buy paint")

    assert assistant.find_titles(query="  ") == ["Buy paint"]
