"""One request that succeeds for each operation. The tests derive their inputs from these."""

import json
from dataclasses import dataclass
from datetime import datetime, time
from urllib.parse import quote, urlencode
from zoneinfo import ZoneInfo

from itacate.addresses.models import SavedAddress
from itacate.users.models import User
from tests.media.images import encode_image
from tests.support import factories
from tests.support.cravings import format_future_time
from tests.support.locations import CENTER
from tests.support.marketplace import get_past_date
from tests.support.processes import SERVER_DIRECTORY
from tests.support.reviews import review_kitchen

NOON = datetime(2027, 1, 11, 12, tzinfo=ZoneInfo("America/Mexico_City")).timestamp()
OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
OPERATIONS_BY_ID = {
    operation["operationId"]: operation | {"method": method, "path": path}
    for path, operations in json.loads(OPENAPI_PATH.read_text())["paths"].items()
    for method, operation in operations.items()
}


@dataclass(frozen=True)
class ApiRequest:
    operation_id: str
    headers: dict
    path_parameters: dict
    query: dict
    body: dict | None
    files: dict | None

    async def send(self, client):
        operation = OPERATIONS_BY_ID[self.operation_id]
        # Unlike the client's encoders, these accept NaN and lone surrogates.
        path_parameters = {
            name: quote(str(value), safe="", errors="surrogatepass")
            for name, value in self.path_parameters.items()
        }
        query = urlencode(self.query, errors="surrogatepass")
        content = None if self.body is None else json.dumps(self.body)
        return await client.request(
            operation["method"],
            f"{operation['path'].format(**path_parameters)}?{query}",
            content=content,
            files=self.files,
            headers=self.headers | ({"Content-Type": "application/json"} if content else {}),
        )


async def create_records(client, session):
    """The caller is a cook, and also the customer of a neighbouring kitchen."""
    kitchen = await factories.create_kitchen(session)
    caller = await session.get_one(User, kitchen.owner_id)
    other_kitchen = await factories.create_kitchen(
        session, offers_delivery=True, opens_at=time(9), closes_at=time(18)
    )
    own_craving = await factories.create_craving(session, caller)
    applied_craving = await factories.create_craving(session)
    sauce = {"name": "Salsa", "options": ["Verde", "Roja"], "default_option": "Verde"}
    records = {
        "caller": caller,
        "unrelated_user": await factories.create_user(session),
        "other_kitchen": other_kitchen,
        "own_dish": await factories.create_dish(session, kitchen),
        "other_dish": await factories.create_dish(session, other_kitchen, choice_groups=[sauce]),
        "incoming_order": await factories.create_order(session, kitchen=kitchen),
        "own_order": await factories.create_order(session, caller, other_kitchen, "accepted"),
        "completed_order": await factories.create_order(session, caller, status="completed"),
        "own_craving": own_craving,
        "other_craving": await factories.create_craving(session),
        "incoming_proposal": await factories.create_proposal(session, own_craving, other_kitchen),
        "own_proposal": await factories.create_proposal(session, applied_craving, kitchen),
        "address": await factories.save_record(
            session, SavedAddress(user_id=caller.id, label="Casa", **CENTER)
        ),
    }
    await factories.create_dish(session, kitchen, available_date=get_past_date())
    return {name: str(record.id) for name, record in records.items()} | {
        "review": (await review_kitchen(client, session, other_kitchen, caller))["id"],
        "photo": (await factories.create_upload(session, caller.id)).url,
    }


def build_bodies(ids):
    address = {"addressDetails": "Portón verde", **CENTER}
    dish = {
        "title": "Mole",
        "description": "Con arroz",
        "priceMxn": 80,
        "photoUrls": [ids["photo"]],
        "choiceGroups": [{"name": "Salsa", "options": ["Verde", "Roja"], "defaultOption": "Roja"}],
        "allergens": ["nuts"],
        "isVegetarian": False,
        "spiceLevel": 1,
    }
    review = {"emojiScore": 4, "comment": "Muy rico", "photoUrl": ids["photo"]}
    return {
        "sign_in_with_google": {"idToken": "dev:ana"},
        "sign_in_with_apple": {
            "idToken": "dev:ana",
            "nonce": "nonce",
            "authorizationCode": "code",
            "displayName": "Ana",
        },
        "update_my_profile": {
            "displayName": "Ana",
            "phoneE164": "55 1234 5678",
            "avatarUrl": ids["photo"],
            "lastLat": CENTER["lat"],
            "lastLng": CENTER["lng"],
            "notificationSettings": {"new_review": False},
        },
        "register_push_token": {"platform": "ios", "token": "abc"},
        "create_saved_address": {"label": "Oficina", **address},
        "update_saved_address": {"label": "Oficina", **address},
        "save_own_kitchen": {
            "name": "Cocina",
            "bio": "Comida casera",
            "offersDelivery": True,
            "defaultDeliveryMxn": 15,
            "deliveryRadiusKm": 2,
            "opensAt": "09:00",
            "closesAt": "18:00",
            **address,
        },
        "update_kitchen_activity": {"active": False},
        "create_dish": {"portionsLeft": 5, **dish},
        "update_dish": dish,
        "set_dish_availability": {"portionsLeft": 3},
        "adjust_dish_portions": {"portionDelta": 1},
        "create_order": {
            "dishId": ids["other_dish"],
            "quantity": 1,
            "fulfilment": "delivery",
            "expectedTotalMxn": 80,
            "customerNote": "Sin cebolla",
            "choices": [{"name": "Salsa", "option": "Roja"}],
            "paymentMethod": "cash",
            "cashAmountMxn": 100,
            "scheduledAt": format_future_time(hours=1),
            **address,
        },
        "update_order_status": {"status": "cancelled", "cancelReason": "Cambio de planes"},
        "advance_orders": {"updates": [{"orderId": ids["incoming_order"], "status": "accepted"}]},
        "mark_messages_read": {"sequence": 0},
        "create_craving": {
            "text": "Unos chilaquiles verdes",
            "fulfilment": "delivery",
            "wantedBy": format_future_time(hours=2),
            "photoUrl": ids["photo"],
            "budgetMxn": 100,
            **address,
        },
        "create_proposal": {
            "priceMxn": 90,
            "deliveryMxn": 15,
            "readyAt": format_future_time(hours=1),
            "message": "Con pollo",
        },
        "create_review": {"orderId": ids["completed_order"], **review},
        "update_review": review,
        "mark_notifications_read": {"notificationIds": [ids["unrelated_user"]]},
        "block_user": {"userId": ids["unrelated_user"], "name": "Ana"},
        "create_report": {
            "targetType": "dish",
            "targetId": ids["other_dish"],
            "reason": "other",
            "details": "No es mole",
        },
    }


def build_valid_request(operation_id, ids):
    operation = OPERATIONS_BY_ID[operation_id]
    method, path = operation["method"], operation["path"]
    parameter_names = {parameter["name"] for parameter in operation.get("parameters", [])}
    path_parameters = {
        "address_id": ids["address"],
        "cp": "03100",
        "craving_id": ids["other_craving" if path.endswith("proposals") else "own_craving"],
        "dish_id": ids["other_dish" if method == "get" else "own_dish"],
        "kitchen_id": ids["other_kitchen"],
        "order_id": ids["own_order"],
        "proposal_id": ids["own_proposal" if path.endswith("withdraw") else "incoming_proposal"],
        "review_id": ids["review"],
        "user_id": ids["unrelated_user"],
    }
    query = {"limit": 1, "cursor": "", "km": 3, "query": "mole", "maxPriceMxn": 100, **CENTER}
    return ApiRequest(
        operation_id=operation_id,
        headers=factories.get_auth_headers(ids["caller"]),
        path_parameters={
            name: value for name, value in path_parameters.items() if name in parameter_names
        },
        query={name: value for name, value in query.items() if name in parameter_names},
        body=build_bodies(ids).get(operation_id),
        files={"file": encode_image()} if operation_id == "upload_photo" else None,
    )
