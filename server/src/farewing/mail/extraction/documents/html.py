"""HTML to text, with one line per block or table row."""

import re
from collections import Counter

from selectolax.lexbor import LexborHTMLParser

from farewing.mail.extraction.limits import MAX_HTML_DEPTH

# Without the elements that need no end tag.
TAG_PATTERN = re.compile(r"<(/?)(?!(?:br|hr|img|li|meta|p|td|tr|wbr)\b)([a-z]\w*)")
BLOCK_SELECTOR = (
    "address,article,blockquote,br,center,dd,div,dt,h1,h2,h3,h4,h5,h6,hr,li,p,pre,section,table,tr"
)
# Private-use characters mark the structure while the source's own white space is collapsed.
LINE_MARKER = "\ue000"
CELL_MARKER = "\ue001"
INLINE_MARKER = "\ue002"
ADJACENT_INLINE_SELECTOR = "* + :is(a,b,font,label,span,strong,time)"
# Style sheets set adjacent elements apart, but editors also split one word or number over several elements.
VALUE_BOUNDARY_PATTERN = re.compile(
    rf"{INLINE_MARKER}(?:(?<=\d\d.)(?=[^\W\d]{{2}})|(?<=[^\W\d]{{3}}.)(?=\d|[^\W\d]{{3}})|(?=\d\d:\d\d))"
)


def is_nested_too_deeply(source: str) -> bool:
    """The parser's time is quadratic in the depth of nesting, so the depth is estimated beforehand."""
    depths: Counter[str] = Counter()
    for slash, name in TAG_PATTERN.findall(source.lower()):
        depths[name] = max(depths[name] - 1, 0) if slash else depths[name] + 1
        if depths[name] > MAX_HTML_DEPTH:
            return True
    return False


def render_html(tree: LexborHTMLParser) -> str:
    """Return the text of `tree`, which is modified."""
    tree.strip_tags(["script", "style", "title", "del", "s", "strike"])
    for node in tree.css("pre"):
        for child in list(node.iter(include_text=True)):
            if child.is_text_node:
                child.replace_with(re.sub(r" {2,}|\t", CELL_MARKER, child.text()).replace("\n", LINE_MARKER))
    for node in tree.css(BLOCK_SELECTOR):
        node.insert_before(LINE_MARKER)
        node.insert_after(LINE_MARKER)
    for node in tree.css("td,th,img"):
        node.insert_after(CELL_MARKER)
    for node in tree.css(ADJACENT_INLINE_SELECTOR):
        node.insert_before(INLINE_MARKER)
    text = " ".join(VALUE_BOUNDARY_PATTERN.sub(" ", tree.text()).replace(INLINE_MARKER, "").split())
    return text.replace(LINE_MARKER, "\n").replace(CELL_MARKER, "\t")
