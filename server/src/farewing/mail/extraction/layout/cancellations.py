from farewing.mail.extraction.tokens.document import Document, select_between

# A message announces a cancellation at its top. Further down, the same words are terms and conditions.
MAX_ANNOUNCEMENT_OFFSET = 1500
MAX_CONDITION_DISTANCE = 120


def detect_cancellation(document: Document) -> bool:
    """Return whether the document, whose line 0 is the subject, cancels a booking without replacing it."""
    if any(
        document.count_other_letters(token.start, token.end) <= 20
        for token in document.get_keywords("current")
    ):
        return False
    conditions = document.get_keywords("condition")
    for token in document.get_keywords("cancellation", "cancelled"):
        if token.line_index == 0:
            return True
        sentence_length = len(document.get_cell_prefix(token.start).rpartition(". ")[2])
        is_conditional = select_between(
            conditions, token.position - min(sentence_length, MAX_CONDITION_DISTANCE), token.position
        )
        if "cancelled" in token.kinds and token.start < MAX_ANNOUNCEMENT_OFFSET and not is_conditional:
            return True
    return False
