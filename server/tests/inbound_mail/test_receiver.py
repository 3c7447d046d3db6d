import ssl
from smtplib import SMTPDataError, SMTPRecipientsRefused

import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from sunup.inbound_mail.jobs import delete_old_mail_fingerprints
from tests.inbound_mail.messages import build_message

MESSAGE = build_message(message_id="<1@example.com>")


def regenerate_address(account):
    response = account.send_request("POST", "/inbox-address/regenerate")
    return response.json()["inboxAddress"]


def fail_next_commit():
    def raise_connection_error(session):
        raise OperationalError("COMMIT", None, ConnectionError())

    event.listen(Session, "before_commit", raise_connection_error, once=True)


def test_mail_becomes_an_inbox_task(send_mail, owner, address):
    send_mail(address, MESSAGE)

    [task] = owner.list_tasks()
    assert (task["title"], task["notes"]) == ("Call plumber", "The tap drips.")
    assert (task["status"], task["source"]) == ("inbox", "email")


def test_mail_with_neither_subject_nor_text_has_a_default_title(
    send_mail, owner, address
):
    send_mail(address, build_message("", ""))

    assert owner.list_titles() == ["(No subject)"]


def test_mail_is_accepted_over_starttls(
    settings, smtp_client, send_mail, owner, address
):
    certificate_path = settings.inbound_mail.inbound_smtp_certificate_file
    smtp_client.starttls(context=ssl.create_default_context(cafile=certificate_path))

    send_mail(address, MESSAGE)

    assert owner.list_titles() == ["Call plumber"]


def test_recipient_matches_in_any_case(send_mail, owner, address):
    send_mail(address.upper(), MESSAGE)

    assert owner.list_titles() == ["Call plumber"]


def test_recipient_matches_with_a_plus_suffix(send_mail, owner, address):
    send_mail(address.replace("@", "+bills@"), MESSAGE)

    assert owner.list_titles() == ["Call plumber"]


def test_each_recipient_gets_a_task(send_mail, owner, member, address):
    send_mail([address, member.user["inboxAddress"]], MESSAGE)

    assert owner.list_titles() == member.list_titles() == ["Call plumber"]


def test_unknown_alias_is_accepted_and_creates_nothing(send_mail, owner, address):
    send_mail("unknown@in.sunup.example", f"To: {address}\r\n".encode() + MESSAGE)

    assert owner.list_titles() == []


def test_recipient_in_another_domain_is_refused(send_mail):
    with pytest.raises(SMTPRecipientsRefused, match="550"):
        send_mail("robin@example.com", MESSAGE)


def test_regenerated_address_receives_mail(send_mail, owner):
    send_mail(regenerate_address(owner), MESSAGE)

    assert owner.list_titles() == ["Call plumber"]


def test_replaced_address_is_accepted_and_creates_nothing(send_mail, owner, address):
    regenerate_address(owner)

    send_mail(address, MESSAGE)

    assert owner.list_titles() == []


def test_regenerated_address_syncs_to_other_devices(owner):
    cursor = owner.get_cursor()

    new_address = regenerate_address(owner)

    assert owner.pull_changes(cursor)["user"]["inboxAddress"] == new_address


def test_redelivery_creates_no_second_task(send_mail, owner, address):
    send_mail(address, MESSAGE)

    send_mail(address, b"Received: by backup.example.com\r\n" + MESSAGE)

    assert owner.list_titles() == ["Call plumber"]


def test_different_mail_with_a_reused_message_id_is_kept(send_mail, owner, address):
    send_mail(address, MESSAGE)

    send_mail(address, build_message("Pay rent", message_id="<1@example.com>"))

    assert owner.list_titles() == ["Call plumber", "Pay rent"]


def test_repeated_mail_without_a_message_id_is_kept(send_mail, owner, address):
    send_mail(address, build_message())

    send_mail(address, build_message())

    assert owner.list_titles() == ["Call plumber"] * 2


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (30, 2)])
def test_redelivery_is_recognised_for_30_days(
    services, clock, send_mail, owner, address, age_days, expected_count
):
    send_mail(address, MESSAGE)
    clock.advance_time(days=age_days)
    delete_old_mail_fingerprints(services)

    send_mail(address, MESSAGE)

    assert len(owner.list_tasks()) == expected_count


def test_failed_commit_gets_451(send_mail, address):
    fail_next_commit()

    with pytest.raises(SMTPDataError, match="451"):
        send_mail(address, MESSAGE)


def test_retry_after_a_failed_commit_creates_the_task(send_mail, owner, address):
    fail_next_commit()
    with pytest.raises(SMTPDataError):
        send_mail(address, MESSAGE)

    send_mail(address, MESSAGE)

    assert owner.list_titles() == ["Call plumber"]
