"""The demo accounts' tasks. Dates are relative to the day on which they are seeded."""

from dataclasses import dataclass
from datetime import timedelta

from sunup.tasks.schemas import TaskSource, TaskStatus


@dataclass(frozen=True)
class DemoTask:
    title: str
    status: TaskStatus = TaskStatus.SCHEDULED
    # Days from today. None on a scheduled task means Someday.
    day_offset: int | None = None
    project: str | None = None
    tags: tuple[str, ...] = ()
    notes: str | None = None
    source: TaskSource = TaskSource.TYPED
    age: timedelta = timedelta(days=3)
    # Counted from the start of the current hour.
    reminder_delay: timedelta | None = None
    is_handed_off: bool = False


ROBIN_INBOX = (
    DemoTask(
        "Book dentist appointment", TaskStatus.INBOX, tags=("phone",), age=timedelta(0)
    ),
    DemoTask(
        "Invoice 2041 is ready to approve",
        TaskStatus.INBOX,
        notes="The invoice for the kitchen work is in the portal. "
        "Could you approve it by Monday so that we can order the worktop?",
        source=TaskSource.EMAIL,
        age=timedelta(minutes=34),
    ),
    DemoTask(
        "Ask about the spare key",
        TaskStatus.INBOX,
        project="Home",
        source=TaskSource.VOICE,
        age=timedelta(days=1),
    ),
    DemoTask(
        "Compare train times to Ghent",
        TaskStatus.INBOX,
        project="Trip",
        source=TaskSource.ASSISTANT,
        age=timedelta(days=1, minutes=5),
    ),
    DemoTask("Idea: herb shelf by the window", TaskStatus.INBOX, age=timedelta(days=2)),
)

ROBIN_TODAY = (
    DemoTask("Send the quarterly report", day_offset=-1, project="Work"),
    DemoTask(
        "Call plumber",
        day_offset=0,
        project="Home",
        tags=("phone",),
        notes="The kitchen tap drips again. "
        "Ask whether the last repair is still under guarantee.",
        source=TaskSource.EMAIL,
        reminder_delay=timedelta(hours=3, minutes=30),
    ),
    DemoTask(
        "Outline the onboarding workshop",
        day_offset=0,
        project="Work",
        notes="Ninety minutes, eight people. Leave time for questions.",
    ),
    DemoTask(
        "Pick up the parcel",
        day_offset=0,
        tags=("errand",),
        source=TaskSource.VOICE,
        reminder_delay=timedelta(hours=5),
    ),
    DemoTask("Water the plants", TaskStatus.DONE, day_offset=0, age=timedelta(0)),
)

ROBIN_LATER = (
    DemoTask(
        "Buy paint for the hallway", day_offset=1, project="Home", tags=("errand",)
    ),
    DemoTask("Review Mina’s proposal", day_offset=1, project="Work"),
    DemoTask("Return library books", day_offset=1, tags=("errand",)),
    DemoTask("Book the hotel in Ghent", day_offset=3, project="Trip"),
    DemoTask(
        "Chase the signed contract", day_offset=7, project="Work", tags=("waiting",)
    ),
    DemoTask("Plan the team lunch", day_offset=7, project="Work"),
    DemoTask("Renew passport", day_offset=24, project="Trip"),
    DemoTask("Learn to bake sourdough"),
    DemoTask("Sort the photo albums", project="Home"),
    DemoTask("Cycle the coast path", project="Trip"),
)

ROBIN_RESOLVED = (
    DemoTask(
        "Book the boiler service", TaskStatus.INBOX, project="Home", is_handed_off=True
    ),
    DemoTask("Repair the old printer", TaskStatus.DROPPED, project="Home"),
    DemoTask("Try the 5 am running club", TaskStatus.DROPPED, age=timedelta(days=9)),
)

ROBIN_DONE = tuple(
    DemoTask(title, TaskStatus.DONE, -days_ago, project, age=timedelta(days=days_ago))
    for title, project, days_ago in (
        ("Change the smoke alarm battery", "Home", 1),
        ("Agree on dates for Ghent", "Trip", 1),
        ("Prepare the sprint demo", "Work", 2),
        ("Pay the electricity bill", "Home", 2),
        ("Submit travel expenses", "Work", 3),
        ("Measure the hallway", "Home", 5),
        ("Defrost the freezer", "Home", 8),
    )
)

ROBIN_TASKS = (*ROBIN_INBOX, *ROBIN_TODAY, *ROBIN_LATER, *ROBIN_RESOLVED, *ROBIN_DONE)

SAM_TASKS = (
    DemoTask(
        "Find a birthday present for Alex", TaskStatus.INBOX, age=timedelta(hours=2)
    ),
    DemoTask("Take out the recycling", day_offset=0, project="Home"),
    DemoTask("Get the bike serviced", day_offset=1, tags=("errand",)),
)
