import pytest

from itacate.tables import metadata

# The words with which the legal pages disclose each table, in Spanish and English.
DISCLOSURES_BY_TABLE = {
    "users": ("número de WhatsApp", "WhatsApp number"),
    "auth_sessions": ("token de notificaciones", "push token"),
    "apple_refresh_tokens": ("credencial para revocar", "credential for revoking"),
    "saved_addresses": ("direcciones guardadas", "saved addresses"),
    "uploads": ("Las que subes", "Those that you upload"),
    "kitchens": ("Cocina, platillos", "Kitchen, dishes"),
    "dishes": ("platillos que quitas", "dishes that you remove"),
    "cravings": ("antojos", "cravings"),
    "proposals": ("propuestas", "proposals"),
    "orders": ("pedidos con sus notas", "orders with their notes"),
    "order_status_events": ("notas, estados", "notes, statuses"),
    "messages": ("mensajes", "messages"),
    "reviews": ("reseñas", "reviews"),
    "notifications": ("reseñas, notificaciones", "reviews, notifications"),
    "follows": ("cocinas que sigues", "followed kitchens"),
    "blocks": ("bloqueos", "blocks"),
    "reports": ("bloqueos y reportes", "blocks and reports"),
    "idempotency_keys": ("huella de algunas solicitudes", "hash of some requests"),
    "suspended_identities": ("huella irreversible", "irreversible hash"),
}
TABLES_WITHOUT_PERSONAL_DATA = {"prohibited_words", "pending_menu_alerts"}


def test_every_table_is_classified():
    assert set(metadata.tables) == set(DISCLOSURES_BY_TABLE) | TABLES_WITHOUT_PERSONAL_DATA


@pytest.mark.parametrize(("language", "phrase_index"), [("es", 0), ("en", 1)])
async def test_pages_disclose_every_table(client, language, phrase_index):
    privacy_page = await client.get("/legal/privacy", params={"language": language})
    deletion_page = await client.get("/legal/account-deletion", params={"language": language})

    undisclosed_tables = [
        table_name
        for table_name, phrases in DISCLOSURES_BY_TABLE.items()
        if phrases[phrase_index] not in privacy_page.text + deletion_page.text
    ]

    assert undisclosed_tables == []
