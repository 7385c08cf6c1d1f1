from email.message import EmailMessage
from email.utils import parseaddr

from crewlane.core.templates import render_template
from crewlane.mail.models import OutgoingMail
from crewlane.mail.schemas import MailContent


def build_email_message(mail: OutgoingMail, *, sender: str) -> EmailMessage:
    content = MailContent.model_validate_json(mail.content_json)
    sender_domain = parseaddr(sender)[1].rpartition("@")[2]
    message = EmailMessage()
    message["From"] = sender
    message["To"] = mail.recipient
    # A subject can contain users' text, and a header cannot contain a line break.
    message["Subject"] = " ".join(content.subject.split())
    message["Date"] = mail.created_at
    # Constant across attempts, so that mail clients drop a repeated delivery.
    message["Message-ID"] = f"<{mail.id}@{sender_domain}>"
    if content.reply_to:
        message["Reply-To"] = content.reply_to
    message.set_content(render_template("mail/message.txt", content=content))
    message.add_alternative(render_template("mail/message.html", content=content), subtype="html")
    for attachment in content.attachments:
        main_type, subtype = attachment.media_type.split("/")
        message.add_attachment(
            attachment.content,
            maintype=main_type,
            subtype=subtype,
            filename=" ".join(attachment.file_name.split()),
            params=attachment.media_type_parameters,
        )
    return message
