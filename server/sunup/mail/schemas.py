from pydantic import BaseModel


class MailButton(BaseModel):
    label: str
    url: str


class OutgoingMail(BaseModel):
    """The translated plain text of a mail. The layout escapes it."""

    recipient: str
    locale: str | None
    subject: str
    heading: str
    paragraphs: list[str]
    code: str | None = None
    button: MailButton | None = None
    footer: str
