SIGNATURE_SEPARATOR = "-- "


def unwrap_flowed_text(text: str, delete_space: bool) -> str:
    """Join the soft line breaks of `format=flowed` text (RFC 3676).

    `delete_space` is the `DelSp` parameter: the space before a soft break is padding.
    """
    fragments = []
    # The quote depth of the previous line if it ended with a soft break.
    open_quote_depth = None
    for line in text.splitlines():
        unquoted_line = line.lstrip(">")
        quote_depth = len(line) - len(unquoted_line)
        content = unquoted_line.removeprefix(" ")
        if quote_depth != open_quote_depth or content == SIGNATURE_SEPARATOR:
            fragments.append(f"\n{'>' * quote_depth} " if quote_depth else "\n")

        has_soft_break = content.endswith(" ") and content != SIGNATURE_SEPARATOR
        fragments.append(content[:-1] if has_soft_break and delete_space else content)
        open_quote_depth = quote_depth if has_soft_break else None
    return "".join(fragments).removeprefix("\n")
