from pydantic import BaseModel, ConfigDict


class MailAction(BaseModel):
    label: str
    url: str


class MailItem(BaseModel):
    label: str
    title: str
    text: str


class MailAttachment(BaseModel):
    model_config = ConfigDict(ser_json_bytes="base64", val_json_bytes="base64")

    file_name: str
    media_type: str
    media_type_parameters: dict[str, str] = {}
    content: bytes


class MailContent(BaseModel):
    """Plain text that the worker lays out as branded HTML and as a text alternative."""

    subject: str
    heading: str
    paragraphs: list[str]
    items: list[MailItem] = []
    code: str | None = None
    action: MailAction | None = None
    footnote: str | None = None
    reply_to: str | None = None
    attachments: list[MailAttachment] = []
