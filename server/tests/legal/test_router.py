import pytest

from itacate.legal.version import TERMS_VERSION


@pytest.mark.parametrize(
    ("document", "language", "title"),
    [
        ("terms", "es", "Términos de uso"),
        ("terms", "en", "Terms of use"),
        ("privacy", "es", "Aviso de privacidad"),
        ("privacy", "en", "Privacy notice"),
        ("account-deletion", "es", "Elimina tu cuenta"),
        ("account-deletion", "en", "Delete your account"),
    ],
)
async def test_serves_page_without_session(client, settings, document, language, title):
    response = await client.get(f"/legal/{document}", params={"language": language})

    assert f"<h1>{title}</h1>" in response.text
    assert f"mailto:{settings.operator_email}" in response.text
    assert TERMS_VERSION in response.text


@pytest.mark.parametrize(("header", "language"), [("en-US,en", "en"), ("fr", "es")])
async def test_falls_back_to_accept_language(client, header, language):
    response = await client.get("/legal/terms", headers={"Accept-Language": header})

    assert f'<html lang="{language}">' in response.text


async def test_escapes_operator_settings(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "operator_name", "Sazón <b> & Cía")

    response = await client.get("/legal/privacy")

    assert "Sazón &lt;b&gt; &amp; Cía" in response.text


async def test_refuses_unknown_document(client):
    assert (await client.get("/legal/layout")).status_code == 422
