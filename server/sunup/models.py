"""Imports every module that declares tables, so that `metadata` is complete."""

from sunup.assistants import models as assistant_models
from sunup.auth import models as auth_models
from sunup.core.models import Base
from sunup.devices import models as device_models
from sunup.focus import models as focus_models
from sunup.identities import models as identity_models
from sunup.inbound_mail import models as inbound_mail_models
from sunup.projects import models as project_models
from sunup.push import models as push_models
from sunup.reminders import models as reminder_models
from sunup.sharing import models as sharing_models
from sunup.sync import models as sync_models
from sunup.tags import models as tag_models
from sunup.tasks import models as task_models
from sunup.users import models as user_models

MODEL_MODULES = (
    assistant_models,
    auth_models,
    device_models,
    focus_models,
    identity_models,
    inbound_mail_models,
    project_models,
    push_models,
    reminder_models,
    sharing_models,
    sync_models,
    tag_models,
    task_models,
    user_models,
)

metadata = Base.metadata
