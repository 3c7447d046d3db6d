from datetime import datetime
from email.header import Header
from email.message import Message
from email.mime.multipart import MIMEMultipart
from email.mime.text import MIMEText
from email.utils import format_datetime, formataddr, make_msgid
from functools import cache

from email_validator import validate_email
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from sunup.i18n.translator import resolve_language
from sunup.mail.schemas import OutgoingMail

SENDER_NAME = "Sunup"


@cache
def load_templates() -> Environment:
    return Environment(
        loader=PackageLoader("sunup.mail"),
        autoescape=select_autoescape(),
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )


def render_body(template_name: str, mail: OutgoingMail) -> str:
    template = load_templates().get_template(template_name)
    return template.render(mail=mail, language=resolve_language(mail.locale))


def render_message(mail: OutgoingMail, from_address: str, sent_at: datetime) -> Message:
    recipient = validate_email(mail.recipient, check_deliverability=False)
    # EmailMessage would decode an RFC 2047 word that a user typed into a name; Header
    # encodes it.
    message = MIMEMultipart("alternative")
    subject = " ".join(mail.subject.split())
    message["Subject"] = Header(subject, "utf-8", header_name="Subject").encode()
    message["From"] = formataddr((SENDER_NAME, from_address))
    message["To"] = f"{recipient.local_part}@{recipient.ascii_domain}"
    message["Date"] = format_datetime(sent_at)
    message["Message-ID"] = make_msgid(domain=from_address.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.attach(MIMEText(render_body("layout.txt", mail), "plain", "utf-8"))
    message.attach(MIMEText(render_body("layout.html", mail), "html", "utf-8"))
    return message
