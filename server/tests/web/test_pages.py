from farewing.web.pages import render_message_page


def test_page_escapes_its_values():
    response = render_message_page("<b>Rome</b>", "")

    assert b"<h1>&lt;b&gt;Rome&lt;/b&gt;</h1>" in response.body


def test_page_is_not_indexed_and_sends_no_referrer():
    headers = render_message_page("Rome", "").headers

    assert (headers["X-Robots-Tag"], headers["Referrer-Policy"]) == ("noindex, nofollow", "no-referrer")


def test_style_sheet_is_served(client):
    assert client.get("/static/base.css").headers["Content-Type"].startswith("text/css")
