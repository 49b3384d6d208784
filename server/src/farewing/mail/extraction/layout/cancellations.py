from farewing.mail.extraction.tokens.document import Document, select_between

# A message announces a cancellation at its top. Further down, the same words are terms and conditions.
MAX_ANNOUNCEMENT_OFFSET = 1500
MAX_QUALIFIER_DISTANCE = 120


def detect_cancellation(document: Document) -> bool:
    """Return whether the document, whose line 0 is the subject, cancels a booking without replacing it."""
    if any(
        document.count_other_letters(token.start, token.end) <= 20
        for token in document.get_keywords("current")
    ):
        return False
    # "If your flight is cancelled" and "Your upgrade was cancelled" leave the booking as it is.
    qualifiers = document.get_keywords("condition", "add_on")
    for token in document.get_keywords("cancellation", "cancelled"):
        is_announcement = token.line_index == 0 or (
            "cancelled" in token.kinds and token.start < MAX_ANNOUNCEMENT_OFFSET
        )
        sentence_length = len(document.get_cell_prefix(token.start).rpartition(". ")[2])
        is_qualified = select_between(
            qualifiers, token.position - min(sentence_length, MAX_QUALIFIER_DISTANCE), token.position
        )
        if is_announcement and not is_qualified:
            return True
    return False
