import re
from datetime import datetime, time
from decimal import Decimal
from html.parser import HTMLParser

import pytest

from itacate.core.clock import get_current_time
from tests.support.factories import create_dish, create_kitchen


class ParsedPage(HTMLParser):
    def __init__(self, html):
        super().__init__()
        self.tags, self.texts, self.links, self.open_graph = set(), [], [], {}
        self.feed(html)

    def handle_starttag(self, tag, attrs):
        attributes = dict(attrs)
        self.tags.add(tag)
        if tag == "a":
            self.links.append(attributes["href"])
        if "property" in attributes:
            self.open_graph[attributes["property"]] = attributes["content"]

    def handle_data(self, data):
        self.texts.append(data.strip())


async def get_page(client, kitchen, language="es"):
    response = await client.get(f"/menus/{kitchen.id}", headers={"Accept-Language": language})
    assert response.status_code == 200
    return ParsedPage(response.text)


async def test_page_shows_menu_preview_and_app_link(client, session, settings):
    kitchen = await create_kitchen(session)
    await create_dish(session, kitchen, price_mxn=Decimal("79.50"), photo_urls=["/media/a.jpg"])

    page = await get_page(client, kitchen)

    assert {"Mole", "$79.50"} <= set(page.texts)
    assert page.open_graph["og:description"] == "Mole $79.50"
    assert page.open_graph["og:image"] == f"{settings.public_url}/media/a.thumb.jpg"
    assert page.links == [f"itacate://kitchens/{kitchen.id}"]


async def test_markup_stays_text(client, session):
    title = '"><script>alert(1)</script> {{ 7*7 }} & https://a.example/?b=1#c'
    kitchen = await create_kitchen(session, name=title, bio=title)
    group = {"name": title, "options": [title, "B"], "default_option": "B"}
    await create_dish(session, kitchen, title=title, description=title, choice_groups=[group])

    page = await get_page(client, kitchen)

    assert "script" not in page.tags
    assert title in page.texts
    assert page.open_graph["og:description"] == f"{title} $80"


async def test_page_holds_no_pin_address_or_phone_number(client, session):
    kitchen = await create_kitchen(session, address_details="Zaguán amarillo")
    await create_dish(session, kitchen)

    html = (await client.get(f"/menus/{kitchen.id}")).text

    assert "Mole" in html
    assert [text for text in ("19.39", "99.15", "amarillo", "5587654321") if text in html] == []


async def test_page_follows_accept_language(client, session):
    kitchen = await create_kitchen(session)
    await create_dish(session, kitchen, portions_left=0, allergens=["egg"], spice_level=3)

    page = await get_page(client, kitchen, "en-US")

    assert {"Sold out", "egg", "Very spicy"} <= set(page.texts)


@pytest.mark.parametrize(
    "fields", [{"active": False}, {"opens_at": time(8), "closes_at": time(12)}]
)
async def test_kitchen_that_is_not_serving_shows_no_dishes(client, session, time_machine, fields):
    time_machine.move_to(datetime.fromisoformat("2027-01-11T14:00-06:00"))
    kitchen = await create_kitchen(session, **fields)
    await create_dish(session, kitchen)

    page = await get_page(client, kitchen)

    assert "Por ahora no hay menú" in page.texts
    assert "Mole" not in page.texts


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("es", "12:05 a.m. \u2013 12:30 p.m."), ("en", "12:05 AM \u2013 12:30 PM")],
)
async def test_serving_hours_use_12_hour_clock(client, session, language, expected_text):
    kitchen = await create_kitchen(session, opens_at=time(0, 5), closes_at=time(12, 30))

    page = await get_page(client, kitchen, language)

    assert expected_text in page.texts


async def test_font_and_logo_need_no_session(client, session):
    kitchen = await create_kitchen(session)
    paths = re.findall(r"url\((.+?)\)", (await client.get(f"/menus/{kitchen.id}")).text)

    status_codes = {path: (await client.get(path)).status_code for path in paths}

    assert status_codes == {"/static/figtree.woff2": 200, "/static/logo.svg": 200}


async def test_hidden_kitchen_gets_not_found_page(client, session):
    kitchen = await create_kitchen(session, name="Doña Mary", hidden_at=get_current_time())

    response = await client.get(f"/menus/{kitchen.id}")

    assert response.status_code == 404
    assert "No encontramos esta cocina" in response.text
    assert "Mary" not in response.text


async def test_truncated_link_gets_not_found_page(client):
    response = await client.get("/menus/3f2b8c1e-77")

    assert response.status_code == 404
    assert "No encontramos esta cocina" in response.text
