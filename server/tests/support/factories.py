import os
from unittest.mock import patch
from uuid import UUID

from sunup.auth.sessions import create_session
from sunup.projects.service import join_project
from sunup.settings import load_settings
from sunup.sync.transaction import begin_write
from sunup.users.service import get_or_create_user
from tests.support.account import Account


def build_settings(environment):
    with patch.dict(os.environ, environment, clear=True):
        return load_settings()


def create_account(services, client, email, **profile):
    """Open a new session for `email`, creating the user with `profile` if needed."""
    with services.database.begin_transaction() as session:
        user = get_or_create_user(session, email, services.clock.now(), **profile)
        response = create_session(services, session, user.id)
    return Account(
        client, services.clock, response.token, response.user.model_dump(mode="json")
    )


def add_member(services, project_id, account):
    project_id = UUID(project_id)
    with begin_write(
        services, account.user_id, joining_project_id=project_id
    ) as transaction:
        join_project(transaction, project_id, transaction.now)
