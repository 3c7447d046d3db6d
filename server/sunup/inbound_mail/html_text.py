import re

from bs4 import BeautifulSoup, Tag
from bs4.element import NavigableString, PageElement

HIDDEN_TAGS = {"script", "style", "template", "title"}
BLOCK_TAGS = {
    *("address", "article", "blockquote", "dd", "div", "dt", "footer", "header", "hr"),
    *("h1", "h2", "h3", "h4", "h5", "h6", "li", "p", "pre", "section", "table", "tr"),
}
CELL_TAGS = {"td", "th"}
HIDDEN_STYLE_PATTERN = re.compile(r"display\s*:\s*none", re.IGNORECASE)

# Marks the edge of a block. Any number of adjacent edges make one line break.
BLOCK_EDGE = "\N{PARAGRAPH SEPARATOR}"
BLOCK_EDGES_PATTERN = re.compile(f"{BLOCK_EDGE}[ {BLOCK_EDGE}]*")


def convert_html_to_text(html: str) -> str:
    """Return the visible text, with a line for each block and each `<br>`."""
    # Beautiful Soup warns about input that has no tag and resembles a URL.
    document = BeautifulSoup(f"<body>{html}", "html.parser")
    fragments = []
    # A stack, because unclosed tags can nest deeper than Python's recursion limit.
    stack: list[PageElement | str] = [document]
    while stack:
        node = stack.pop()
        if isinstance(node, Tag):
            stack.extend(reversed(expand_tag(node)))
        elif type(node) is NavigableString:
            # Its subclasses are comments, doctypes and other markup.
            fragments.append(re.sub(r"\s+", " ", node))
        elif not isinstance(node, PageElement):
            fragments.append(node)
    text = BLOCK_EDGES_PATTERN.sub("\n", "".join(fragments))
    return "\n".join(" ".join(line.split()) for line in text.splitlines())


def expand_tag(tag: Tag) -> list[PageElement | str]:
    """Return the child nodes and literal text that `tag` renders as."""
    if tag.name in HIDDEN_TAGS or HIDDEN_STYLE_PATTERN.search(str(tag.get("style"))):
        return []
    if tag.name == "br":
        return ["\n", *tag.contents]
    if tag.name == "pre" and not tag.find("br"):
        return [BLOCK_EDGE, tag.get_text(), BLOCK_EDGE]
    if tag.name in BLOCK_TAGS:
        return [BLOCK_EDGE, *tag.contents, BLOCK_EDGE]
    if tag.name in CELL_TAGS:
        return [*tag.contents, " "]
    return [*tag.contents]
