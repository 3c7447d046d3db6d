from email import message_from_bytes, policy

import pytest

from dev.mailbox.store import parse_message
from sunup.mail.rendering import render_message
from sunup.mail.schemas import MailButton, OutgoingMail
from tests.support.fakes import START_TIME

MAIL = OutgoingMail(
    recipient="sam@example.com",
    locale="en",
    subject="Subject",
    heading="Heading",
    paragraphs=["Paragraph"],
    button=MailButton(label="Open", url="https://sunup.example/?a=1&b=2"),
    footer="Footer",
)


def render_bytes(**changes):
    mail = MAIL.model_copy(update=changes)
    return render_message(mail, "hello@sunup.example", START_TIME).as_bytes()


def render_and_parse(**changes):
    return parse_message(MAIL.recipient, render_bytes(**changes))


def test_plain_part_has_all_the_content():
    assert render_and_parse().text == (
        "Heading\n\nParagraph\n\nOpen\nhttps://sunup.example/?a=1&b=2\n\nFooter"
    )


def test_html_part_escapes_text():
    assert (
        "&lt;b&gt;{{ 1 }}&lt;/b&gt;" in render_and_parse(heading="<b>{{ 1 }}</b>").html
    )


@pytest.mark.parametrize(
    ("subject", "expected_subject"),
    [
        ("プロジェクト" * 12, "プロジェクト" * 12),
        ("Home\r\nBcc: kim@example.com", "Home Bcc: kim@example.com"),
        ("=?utf-8?q?a=0Ab?=", "=?utf-8?q?a=0Ab?="),
    ],
)
def test_subject_stays_text(subject, expected_subject):
    assert render_and_parse(subject=subject).subject == expected_subject


def test_international_domain_is_sent_as_ascii():
    message = message_from_bytes(
        render_bytes(recipient="sam@bücher.example"), policy=policy.default
    )

    assert message["To"] == "sam@xn--bcher-kva.example"
