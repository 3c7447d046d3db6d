"""Substring search that ignores case and accents.

It scans the user's tasks, because a trigram index would slow down every task write.
"""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Text,
    and_,
    case,
    func,
    literal,
    literal_column,
    or_,
    select,
    true,
)
from sqlalchemy.orm import Session

from sunup.projects.models import ProjectRow
from sunup.sync.visibility import is_project_visible, is_tag_visible
from sunup.tags.models import TagRow
from sunup.tasks.models import TaskRow, TaskTagsRow


def fold_text(text: SQLColumnExpression[str | None]) -> ColumnElement[str]:
    """Convert to upper case, because the Greek sigma has two lower-case forms.

    The explicit collations make the result independent of the database's locale.
    """
    # Both CASE expressions only skip work: normalising is the slowest step by far.
    normalized_text = case(
        (func.is_normalized(text, "NFKC"), text),
        else_=func.normalize(text, literal_column("NFKC")),
    )
    unaccented_text = func.unaccent(normalized_text)
    is_ascii = func.octet_length(text) == func.length(text)
    return case(
        (is_ascii, func.upper(text.collate("C"))),
        else_=func.upper(unaccented_text.collate("und-x-icu")).collate("C"),
    )


def has_matching_tag(
    user_id: UUID, tag_condition: ColumnElement[bool]
) -> ColumnElement[bool]:
    tag_ids = select(TagRow.id).where(is_tag_visible(user_id), tag_condition)
    return TaskRow.id.in_(
        select(TaskTagsRow.task_id).where(
            TaskTagsRow.user_id == user_id,
            TaskTagsRow.tag_ids.overlap(func.array(tag_ids.scalar_subquery())),
        )
    )


def matches_word(user_id: UUID, folded_word: str) -> ColumnElement[bool]:
    def contains_word(text: SQLColumnExpression[str | None]) -> ColumnElement[bool]:
        # Unlike LIKE, strpos gives % and _ no meaning.
        return func.strpos(fold_text(text), folded_word) > 0

    project_ids = select(ProjectRow.id).where(
        is_project_visible(user_id), contains_word(ProjectRow.name)
    )
    return or_(
        TaskRow.project_id.in_(project_ids),
        has_matching_tag(user_id, contains_word(TagRow.name)),
        contains_word(TaskRow.title),
        contains_word(TaskRow.notes),
    )


def build_search_condition(
    session: Session, user_id: UUID, query: str
) -> ColumnElement[bool]:
    """Every word of `query` must occur in the title, notes, project or a tag."""
    folded_query = session.scalars(select(fold_text(literal(query, Text)))).one()
    return and_(true(), *(matches_word(user_id, word) for word in folded_query.split()))
