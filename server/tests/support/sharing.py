import re
from dataclasses import dataclass


@dataclass(frozen=True)
class SentInvite:
    id: str
    project_id: str
    token: str


def post_invite(account, project_id, email):
    return account.send_request(
        "POST", f"/projects/{project_id}/invites", json={"email": email}
    )


def create_invite(mailbox, account, project_id, email):
    response = post_invite(account, project_id, email)
    assert response.status_code == 200, response.text
    token = re.search(r"/invite/(\S+)", mailbox.list_messages(email)[0].text)[1]
    return SentInvite(response.json()["id"], project_id, token)


def revoke_invite(account, invite):
    path = f"/projects/{invite.project_id}/invites/{invite.id}"
    return account.send_request("DELETE", path)


def preview_invite(account, invite):
    return account.send_request(
        "POST", "/invites/preview", json={"token": invite.token}
    )


def accept_invite(account, invite):
    return account.send_request("POST", "/invites/accept", json={"token": invite.token})


def remove_member(account, project_id, member):
    return account.send_request("DELETE", f"/projects/{project_id}/members/{member.id}")
