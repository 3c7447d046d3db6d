def truncate_text(text: str, max_length: int) -> str:
    """Return at most `max_length` code points, ending in an ellipsis if any are cut."""
    if len(text) <= max_length:
        return text
    return f"{text[: max_length - 1].rstrip()}…"
