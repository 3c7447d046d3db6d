import pytest

from sunup.inbound_mail.parser import parse_mail
from tests.inbound_mail.messages import build_message


@pytest.mark.parametrize(
    ("subject", "expected_title"),
    [
        pytest.param("Fwd: Pay #Home @bank", "Fwd: Pay #Home @bank", id="tokens"),
        pytest.param(" Call\r\n\tthe  plumber ", "Call the plumber", id="folded"),
        pytest.param("Tür ölen 🔧", "Tür ölen 🔧", id="raw UTF-8"),
        pytest.param("Cafe\u0301", "Café", id="decomposed accent"),
        pytest.param("=?ISO-8859-1?Q?T=FCr_f=FCr_5=80?=", "Tür für 5€", id="Latin-1"),
        pytest.param("=?ks_c_5601-1987?B?yLjAxw==?=", "회의", id="Outlook Korean"),
        pytest.param("=?iso-8859-8-i?Q?=E7=EC=E1?=", "חלב", id="Outlook Hebrew"),
        pytest.param('À "=?utf-8?B?5pys?=" x', 'À "本" x', id="partly encoded"),
        pytest.param(
            "=?utf-8?Q?T=C3?=\r\n =?utf-8?Q?=BCr?=", "Tür", id="split character"
        ),
        pytest.param("=?utf-8?Q?Oil the?= door", "Oil the door", id="unencoded space"),
        pytest.param("=?utf-8?B?VMO8cg?=", "Tür", id="unpadded base64"),
        pytest.param("=?utf-8?B?A?=", "=?utf-8?B?A?=", id="invalid base64"),
        pytest.param("=?utf-8?Q?a=00b=0Ac?=", "ab c", id="control characters"),
    ],
)
def test_subject_is_the_title(subject, expected_title):
    assert parse_mail(build_message(subject)).title == expected_title


def test_without_a_subject_the_first_line_of_text_is_the_title():
    mail = parse_mail(build_message(" ", "\r\n\r\n  Buy milk\r\nand eggs"))

    assert (mail.title, mail.notes) == ("Buy milk", "Buy milk\nand eggs")


def test_subject_over_500_characters_is_shortened_and_kept_whole_in_the_notes():
    mail = parse_mail(build_message("a" * 501, "Text"))

    assert (mail.title, mail.notes) == ("a" * 499 + "…", "a" * 501 + "\n\nText")
