import pytest

from itacate.moderation.word_matching import find_prohibited_word, normalize_words
from itacate.moderation.words import (
    DEFAULT_PROHIBITED_WORDS,
    ProhibitedWordError,
    reject_prohibited_words,
    set_word_prohibition,
)
from tests.support.factories import create_kitchen, get_auth_headers
from tests.support.locations import CENTER


@pytest.mark.parametrize(
    ("text", "expected_word"),
    [
        ("Eres un PENDEJO!", "pendejo"),
        ("vendo cocaína", "cocaina"),
        ("¡Chinga,  tu\nmadre!", "chinga tu madre"),
        ("pen\u200bdejo", "pendejo"),
        ("ｐｕｔａ", "puta"),
        ("_mierda_", "mierda"),
        ("CON\u0303O", "coño"),
    ],
)
def test_finds_word_regardless_of_case_accents_and_punctuation(text, expected_word):
    assert find_prohibited_word(text, DEFAULT_PROHIBITED_WORDS) == expected_word


@pytest.mark.parametrize(
    "dish_name",
    [
        "Pedos de monja",
        "Coyotas de panocha",
        "Mole negro",
        "Indios vestidos",
        "Huevos ahogados con chile",
        "Cono de cajeta",
        "Mamón de naranja",
        "Pasta a la puttanesca",
        "Tacos de shiitake con Coca",
        "Pollo de buena reputación",
        "Burritos bien chingones",
    ],
)
def test_allows_dish_name(dish_name):
    assert find_prohibited_word(dish_name, DEFAULT_PROHIBITED_WORDS) is None


def test_default_words_are_normalized():
    assert {normalize_words(word) for word in DEFAULT_PROHIBITED_WORDS} == DEFAULT_PROHIBITED_WORDS


async def test_rejects_word_that_operator_added(session):
    await set_word_prohibition(session, "Tequíla", is_prohibited=True)

    with pytest.raises(ProhibitedWordError) as error:
        await reject_prohibited_words(session, {"title": None, "bio": "Vendo TEQUILA"})

    assert error.value.field_name == "bio"


@pytest.mark.parametrize(
    ("method", "path", "body", "field_name"),
    [
        ("PATCH", "/me", {}, "displayName"),
        ("POST", "/dishes", {"priceMxn": 80, "description": "", "photoUrls": []}, "title"),
        (
            "POST",
            "/cravings",
            {"fulfilment": "pickup", "wantedBy": "2100-01-01T00:00:00Z", **CENTER},
            "text",
        ),
        (
            "PUT",
            "/me/kitchen",
            {
                "name": "Cocina",
                "offersDelivery": False,
                "defaultDeliveryMxn": 0,
                "deliveryRadiusKm": 1,
                **CENTER,
            },
            "bio",
        ),
    ],
)
async def test_route_refuses_public_text(client, session, method, path, body, field_name):
    kitchen = await create_kitchen(session)

    response = await client.request(
        method,
        path,
        json=body | {field_name: "Para ti, pendejo"},
        headers=get_auth_headers(kitchen.owner_id),
    )

    assert response.json()["fieldErrors"] == {
        field_name: "Aquí no se permite «pendejo». Dilo con otras palabras."
    }
