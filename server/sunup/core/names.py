import unicodedata


def build_name_key(name: str) -> str:
    """Return the form in which names are compared. Accents are significant."""
    folded_name = unicodedata.normalize("NFKC", name).casefold()
    return " ".join(unicodedata.normalize("NFKC", folded_name).split())
