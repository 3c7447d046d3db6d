import pytest

from sunup.inbound_mail.parser import parse_mail
from tests.inbound_mail.messages import build_message, build_multipart, build_part

HTML_PART = build_part("text/html", "<p>HTML text</p>")
IMAGE_PART = build_part("image/png", "iVBORw==", "Content-Transfer-Encoding: base64")
ATTACHED_MESSAGE = build_part(
    "message/rfc822",
    build_message("Order", "Attached text"),
    "Content-Disposition: attachment",
)


def build_text_part(text):
    return build_part("text/plain", text)


@pytest.mark.parametrize(
    ("label", "codec", "text"),
    [
        ("", "utf-8", "Déjà payé"),
        ("unknown-8bit", "utf-8", "Déjà payé"),
        ("UTF-8", "utf-8-sig", "Déjà payé"),
        ("utf-16", "utf-16", "Déjà payé"),
        ("iso-8859-1", "cp1252", "“5 €”"),
        ("gb2312", "gbk", "買牛奶"),
        ("x-gbk", "gbk", "买牛奶"),
        ("gb18030", "gb18030", "买牛奶 🥛"),
        ("iso-2022-jp", "iso2022_jp", "牛乳を買う"),
        ("Shift_JIS", "cp932", "①牛乳を買う"),
        ("ks_c_5601-1987", "cp949", "똠얌 주문"),
    ],
)
def test_text_is_decoded_by_its_charset_label(label, codec, text):
    message = build_part(f'text/plain; charset="{label}"', text.encode(codec))

    assert parse_mail(message).notes == text


@pytest.mark.parametrize(
    ("encoding", "body"),
    [
        ("base64", "VMO8cg=="),
        ("BASE64 ", "VMO8cg=="),
        ("quoted-printable", "T=C3=\r\n=BCr"),
    ],
)
def test_transfer_encoding_is_decoded(encoding, body):
    message = build_part("text/plain", body, f"Content-Transfer-Encoding: {encoding}")

    assert parse_mail(message).notes == "Tür"


def test_notes_are_the_first_2000_characters():
    assert parse_mail(build_text_part("é" * 2001)).notes == "é" * 2000


def test_colour_codes_in_command_output_are_removed():
    assert parse_mail(build_text_part("\x1b[1;31mFailed\x1b[0m")).notes == "Failed"


def test_nul_is_removed():
    assert parse_mail(build_text_part("a\x00b")).notes == "ab"


@pytest.mark.parametrize(
    ("parameters", "body", "expected_notes"),
    [
        ("", "Buy \r\nmilk", "Buy\nmilk"),
        ("format=flowed", "Buy \r\nmilk\r\n From Sam", "Buy milk\nFrom Sam"),
        ("format=flowed", "> Buy \r\n> milk \r\nDone", "> Buy milk\nDone"),
        ("format=flowed", "Thanks \r\n-- \r\nSam", "Thanks\n--\nSam"),
        ("format=Flowed; DelSp=Yes", "牛乳を \r\n買う", "牛乳を買う"),
    ],
)
def test_only_flowed_text_has_its_soft_breaks_joined(parameters, body, expected_notes):
    message = build_part(f"text/plain; {parameters}", body)

    assert parse_mail(message).notes == expected_notes


@pytest.mark.parametrize(
    ("html", "expected_notes"),
    [
        ("<p>Pay <b>to</b>day,\r\n  please</p>", "Pay today, please"),
        ("<div>One</div>\r\n<div><p>Two<br>Three</div>", "One\nTwo\nThree"),
        ("<ul><li>Milk<li>Eggs</ul>", "Milk\nEggs"),
        ("<tr><td>Total</td><td>5&nbsp;&euro;</td></tr>", "Total 5 €"),
        ("<pre>One\r\nTwo</pre>", "One\nTwo"),
        ("<!DOCTYPE html><title>T</title><style>p{}</style><!-- c -->Text", "Text"),
        ('<div style="display: none">Preview</div><script>a()</script>Text', "Text"),
        ("<p>&lt;b&gt;</p>", "<b>"),
        ("https://example.com/invoice", "https://example.com/invoice"),
        pytest.param("<font>" * 5000 + "Text", "Text", id="deep nesting"),
    ],
)
def test_html_only_mail_gives_its_visible_text(html, expected_notes):
    assert parse_mail(build_part("text/html", html)).notes == expected_notes


@pytest.mark.parametrize(
    ("plain_text", "expected_notes"), [("Plain text", "Plain text"), (" ", "HTML text")]
)
def test_plain_alternative_is_preferred_unless_blank(plain_text, expected_notes):
    calendar_part = build_part("text/calendar", "BEGIN:VCALENDAR")
    message = build_multipart(
        "alternative", calendar_part, HTML_PART, build_text_part(plain_text)
    )

    assert parse_mail(message).notes == expected_notes


def test_text_around_an_inline_image_is_joined():
    message = build_multipart(
        "mixed", build_text_part("Before"), IMAGE_PART, build_text_part("After")
    )

    assert parse_mail(message).notes == "Before\n\nAfter"


def test_multipart_without_its_boundary_is_read_as_text():
    assert parse_mail(build_part("multipart/mixed; boundary=x", "Text")).notes == "Text"


def test_signed_mail_gives_its_text_without_the_signature():
    message = build_multipart(
        "signed",
        build_multipart("mixed", build_text_part("Text"), IMAGE_PART),
        build_part("application/pkcs7-signature", "MIAGCSqG"),
    )

    assert parse_mail(message).notes == "Text"


def test_mail_with_only_attachments_has_no_notes():
    text_file = build_part("text/plain", "Log", "Content-Disposition: attachment")

    assert parse_mail(build_multipart("mixed", text_file, IMAGE_PART)).notes is None


@pytest.mark.parametrize(
    ("outer_text", "expected_notes"), [("See this", "See this"), ("", "Attached text")]
)
def test_attached_message_is_used_only_without_outer_text(outer_text, expected_notes):
    message = build_multipart("mixed", build_text_part(outer_text), ATTACHED_MESSAGE)

    assert parse_mail(message).notes == expected_notes
