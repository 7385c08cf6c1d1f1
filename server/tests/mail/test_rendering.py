from tests.support.api import read_json


async def receive_invite_mail(api, admin, *, workspace_name):
    read_json(await admin.patch("/workspace", json={"name": workspace_name}))
    invite = await admin.create_invite()
    [mail] = await api.list_mail(invite["email"])
    return mail


async def test_markup_in_a_name_stays_text(api, admin):
    mail = await receive_invite_mail(api, admin, workspace_name="<b>Ops</b>")

    assert "Join &lt;b&gt;Ops&lt;/b&gt;" in mail.get_body(["html"]).get_content()


async def test_line_break_in_a_name_stays_in_the_subject(api, admin):
    mail = await receive_invite_mail(api, admin, workspace_name="Ops\r\nBcc: x")

    assert mail["Subject"] == "Ada Admin invited you to Ops Bcc: x on Crewlane"
