from ridgecap.mail.outbox import TEMPLATES


def test_details_without_a_value_render_no_panel():
    source = '{% import "components.html" as components %}{{ components.render_details(details) }}'

    assert TEMPLATES.from_string(source).render(details={"Due": None}).strip() == ""
