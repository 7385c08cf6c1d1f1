from uuid import uuid4

from httpx2 import ASGITransport, AsyncClient

from crewlane.accounts.models import AuthProvider
from crewlane.accounts.service import create_user, sign_in_user
from crewlane.core.clock import get_current_time
from crewlane.worker import get_task_intervals


def read_json(response):
    """Return the body of a response that must have succeeded."""
    assert response.is_success, f"status_code={response.status_code} body={response.text}"
    return response.json() if response.content else None


def generate_email():
    return f"{uuid4().hex}@crewlane.example"


class UserClient(AsyncClient):
    """One device. Paths are relative to /api."""

    def use_session(self, session_body):
        self.token = session_body["token"]
        self.user_id = session_body["user"]["id"]
        self.email = session_body["user"]["email"]
        self.headers["Authorization"] = f"Bearer {self.token}"

    def use_workspace(self, workspace_id):
        self.workspace_id = workspace_id
        self.headers["X-Workspace-Id"] = workspace_id

    async def create_workspace(self, *, currency="USD", time_zone="UTC"):
        body = {"name": "Ops", "currency": currency, "timeZone": time_zone}
        self.use_workspace(read_json(await self.post("/workspaces", json=body))["id"])

    async def create_invite(self):
        return read_json(await self.post("/invites", json={"email": generate_email()}))

    async def list_items(self, path, **params):
        """Return the items of every page of the list at `path`."""
        page = read_json(await self.get(path, params=params))
        items = page["items"]
        while page["nextCursor"]:
            page = read_json(await self.get(path, params={**params, "cursor": page["nextCursor"]}))
            items += page["items"]
        return items

    async def get_last_sequence(self):
        return read_json(await self.get("/events"))["lastSequence"]

    async def list_events(self, after_sequence=0):
        response = await self.get("/events", params={"afterSequence": after_sequence})
        return read_json(response)["items"]

    async def upload_file(self, name="report.pdf", content=b"%PDF-1.7"):
        response = await self.post("/files", data={"name": name}, files={"file": ("part", content)})
        return read_json(response)


class Api:
    """Creates clients of the app under test, and stands in for its worker."""

    def __init__(self, app):
        self.app = app
        self.runtime = app.state.runtime

    def create_client(self):
        # A client name of its own keeps each test clear of the per-address rate limits.
        transport = ASGITransport(self.app, client=(uuid4().hex, 0))
        client = UserClient(transport=transport, base_url=f"{self.runtime.settings.public_url}/api")
        client.runtime = self.runtime
        return client

    async def create_user(self, display_name="Ada Admin"):
        """Sign in a new, verified user. It has no password."""
        async with self.runtime.begin_unscoped_transaction() as session:
            user = await create_user(
                session,
                email=generate_email(),
                display_name=display_name,
                auth_provider=AuthProvider.PASSWORD,
            )
            user.email_verified_at = get_current_time()
            response = sign_in_user(session, user=user, settings=self.runtime.settings)
        client = self.create_client()
        client.use_session(response.model_dump(mode="json"))
        return client

    async def create_admin(self, *, currency="USD", time_zone="UTC", display_name="Ada Admin"):
        client = await self.create_user(display_name)
        await client.create_workspace(currency=currency, time_zone=time_zone)
        return client

    async def add_member(self, admin, *, roles=(), is_admin=False, display_name="Ben Member"):
        client = await self.create_user(display_name)
        await self.join_workspace(client, admin, roles=roles)
        if is_admin:
            read_json(await admin.patch(f"/members/{client.user_id}", json={"isAdmin": True}))
        return client

    async def join_workspace(self, client, admin, *, roles=()):
        body = {"email": client.email, "dashboardRoles": list(roles)}
        invite = read_json(await admin.post("/invites", json=body))
        read_json(await client.post("/invites/accept", json={"code": invite["code"]}))
        client.use_workspace(admin.workspace_id)

    async def run_deferred_tasks(self):
        functions = {function.__name__: function for function in get_task_intervals()}
        tasks = self.runtime.services.task_queue.tasks
        while tasks:
            task = tasks.popleft()
            await functions[task.name](self.runtime, *task.ids)

    async def list_mail(self, recipient):
        """Run the deferred tasks, and return the `EmailMessage`s sent to `recipient`."""
        await self.run_deferred_tasks()
        messages = self.runtime.services.mail_sender.messages
        return [message for message in messages if message["To"] == recipient]
