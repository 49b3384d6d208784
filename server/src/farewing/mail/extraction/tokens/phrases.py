"""Keywords, airline names and location names, by longest match."""

from functools import cache

from farewing.mail.extraction.tokens.gazetteer import get_gazetteer
from farewing.mail.extraction.tokens.types import AirlineToken, KeywordToken, LocationToken, Token
from farewing.mail.extraction.tokens.vocabulary import WORD_PATTERN, get_airline_index, get_keyword_kinds

WORD_SEPARATORS = {" ", "-", "'", ".", ". ", "/", "&", "(", " (", " - ", "° ", ".-", " & ", ", "}
# Words of only these kinds make no token. Listing them stops them from being read as names.
UNMARKED_KINDS = {
    "common_word",
    "forward_prefix",
    "header_date",
    "header_recipient",
    "header_subject",
    "not_name",
}


@cache
def get_phrase_prefixes() -> dict[str, bool]:
    """Return each leading run of words of a known phrase, and whether it is a whole phrase."""
    phrases = [
        *get_keyword_kinds(),
        *get_airline_index().carriers_by_name,
        *get_gazetteer().airport_codes_by_name,
    ]
    prefixes = {}
    for phrase in phrases:
        prefix = phrase
        while prefix := prefix.rpartition(" ")[0]:
            prefixes[prefix] = False
    return prefixes | dict.fromkeys(phrases, True)


def build_token(phrase: str, start: int, end: int) -> Token | None:
    if kinds := get_keyword_kinds().get(phrase):
        return None if kinds <= UNMARKED_KINDS else KeywordToken(start=start, end=end, kinds=kinds)
    if carrier := get_airline_index().carriers_by_name.get(phrase):
        return AirlineToken(start=start, end=end, carrier=carrier)
    return LocationToken(start=start, end=end, airport_codes=get_gazetteer().airport_codes_by_name[phrase])


def find_phrases(text: str) -> list[Token]:
    prefixes = get_phrase_prefixes()
    words = list(WORD_PATTERN.finditer(text))
    tokens = []
    end = 0
    for index, first_word in enumerate(words):
        prefix = first_word[0]
        if prefix not in prefixes or first_word.start() < end:
            continue
        phrase = None
        last_index = index
        while prefix in prefixes:
            if prefixes[prefix]:
                phrase, end = prefix, words[last_index].end()
            last_index += 1
            if last_index == len(words):
                break
            if text[words[last_index - 1].end() : words[last_index].start()] not in WORD_SEPARATORS:
                break
            prefix = f"{prefix} {words[last_index][0]}"
        if phrase and (token := build_token(phrase, first_word.start(), end)):
            tokens.append(token)
    return tokens
