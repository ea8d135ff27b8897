"""Users act in any order. The rules below restate docs/business-rules.md and import no policy."""

from collections import Counter
from datetime import timedelta
from decimal import Decimal

from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, initialize, invariant, rule

from itacate.core.clock import get_current_time
from itacate.cravings.models import Craving, Proposal
from itacate.dishes.models import Dish
from itacate.orders.models import Order
from tests.fuzzing.marketplace import DELIVERY_MXN
from tests.support.cravings import format_future_time

CUSTOMER_PIN = {"lat": 19.39771, "lng": -99.15388}
CONTACT_PERIOD = timedelta(hours=48)
FINAL_STATUSES = {"completed", "cancelled", "declined"}
STATUSES = ["accepted", "preparing", "on_the_way", "ready_for_pickup", *sorted(FINAL_STATUSES)]
ACTORS_BY_TRANSITION = {
    ("requested", "accepted"): {"cook"},
    ("requested", "declined"): {"cook"},
    ("requested", "cancelled"): {"cook", "customer", "server"},
    ("accepted", "preparing"): {"cook"},
    ("accepted", "cancelled"): {"cook", "customer", "server"},
    ("preparing", "on_the_way"): {"cook"},
    ("preparing", "ready_for_pickup"): {"cook"},
    ("preparing", "cancelled"): {"server"},
    ("on_the_way", "completed"): {"customer", "server"},
    ("ready_for_pickup", "completed"): {"customer", "server"},
}

indexes = st.integers(0, 11)
prices = st.decimals(Decimal("0.01"), 5000, places=2)
fulfilments = st.sampled_from(["delivery", "pickup"])


def select_item(items, index):
    return list(items)[-1 - index % len(items)]


def is_legal_transition(order, status, role):
    wrong_handover = "on_the_way" if order["fulfilment"] == "pickup" else "ready_for_pickup"
    actors = ACTORS_BY_TRANSITION.get((order["status"], status), set())
    return role in actors and status != wrong_handover


def is_contact_open(order):
    is_recent = not order.finished_at or get_current_time() < order.finished_at + CONTACT_PERIOD
    return order.accepted_at is not None and is_recent


class MarketplaceMachine(RuleBasedStateMachine):
    def __init__(self, marketplace):
        super().__init__()
        self.marketplace = marketplace
        self.call_api = marketplace.call_api
        self.cook_ids, customer_ids = marketplace.reset_accounts()
        self.user_ids = self.cook_ids + customer_ids
        self.dishes, self.orders, self.cravings, self.proposals = {}, {}, {}, {}
        self.blocks = set()

    def record_order(self, order, cook_id, expected_total):
        self.orders.setdefault(order["id"], order | {"cookId": cook_id, "total": expected_total})

    def is_blocked(self, user_id, other_id):
        return bool({(user_id, other_id), (other_id, user_id)} & self.blocks)

    @initialize(price=prices, fulfilment=fulfilments, step_count=st.sampled_from([2, 3, 1, 4]))
    def create_first_records(self, price, fulfilment, step_count):
        """Gives every rule a record to act on from the first step."""
        self.publish_dish(cook=0, price=price, count=6)
        self.order_dish(user=0, dish=0, quantity=2, fulfilment="delivery")
        self.order_dish(user=1, dish=0, quantity=1, fulfilment=fulfilment)
        self.advance_order(order=0, step_count=step_count)
        self.post_craving(user=0, fulfilment=fulfilment, hours=2)
        self.send_proposals(craving=0, cooks=[0, 1], price=price)

    @rule(cook=indexes, price=prices, count=st.integers(1, 6))
    def publish_dish(self, cook, price, count):
        cook_id = select_item(self.cook_ids, cook)
        body = {"title": "Mole", "priceMxn": float(price), "portionsLeft": count}
        dish = self.call_api(cook_id, "POST", "/dishes", body)
        self.dishes[dish["id"]] = dish | {"cookId": cook_id, "supply": count}

    @rule(dish=indexes, delta=st.integers(-3, 3), price=prices)
    def edit_dish(self, dish, delta, price):
        dish = select_item(self.dishes.values(), dish)
        path = f"/dishes/{dish['id']}/portion-adjustments"
        if self.call_api(dish["cookId"], "POST", path, {"portionDelta": delta}):
            dish["supply"] += delta
        self.call_api(dish["cookId"], "PATCH", f"/dishes/{dish['id']}", {"priceMxn": float(price)})
        dish["priceMxn"] = price

    @rule(user=indexes, dish=indexes, quantity=st.integers(1, 3), fulfilment=fulfilments)
    def order_dish(self, user, dish, quantity, fulfilment):
        user_id, dish = select_item(self.user_ids, user), select_item(self.dishes.values(), dish)
        total = dish["priceMxn"] * quantity + (DELIVERY_MXN if fulfilment == "delivery" else 0)
        body = {"dishId": dish["id"], "quantity": quantity, "fulfilment": fulfilment}
        body |= {"expectedTotalMxn": float(total), **CUSTOMER_PIN}
        if order := self.call_api(user_id, "POST", "/orders", body):
            assert user_id != dish["cookId"]
            assert not self.is_blocked(user_id, dish["cookId"])
            self.record_order(order, dish["cookId"], total)

    @rule(order=indexes, status=st.sampled_from(STATUSES), user_indexes=st.permutations(range(4)))
    def request_status_as_every_user(self, order, status, user_indexes):
        order = select_item(self.orders.values(), order)
        for index in user_indexes:
            self.set_status(order, self.user_ids[index], status)

    @rule(order=indexes, actor_key=st.sampled_from(["customerId", "cookId"]))
    def cancel_order_twice(self, order, actor_key):
        order = select_item(self.orders.values(), order)
        for _ in range(2):
            self.set_status(order, order[actor_key], "cancelled")

    @rule(order=indexes, step_count=st.integers(1, 4))
    def advance_order(self, order, step_count):
        order = select_item(self.orders.values(), order)
        handover = "on_the_way" if order["fulfilment"] == "delivery" else "ready_for_pickup"
        for status in ["accepted", "preparing", handover, "completed"][:step_count]:
            actor_id = order["customerId" if status == "completed" else "cookId"]
            self.set_status(order, actor_id, status)

    def set_status(self, order, user_id, status):
        role = {order["cookId"]: "cook", order["customerId"]: "customer"}.get(user_id)
        body = {"status": status, "cancelReason": "Cambio de planes"}
        result = self.call_api(user_id, "PATCH", f"/orders/{order['id']}/status", body)
        if status != order["status"]:
            assert (result is not None) == is_legal_transition(order, status, role)
        if result:
            order["status"] = status

    @rule(user=indexes, fulfilment=fulfilments, hours=st.integers(1, 30))
    def post_craving(self, user, fulfilment, hours):
        body = {"text": "Unos chilaquiles verdes", "fulfilment": fulfilment, **CUSTOMER_PIN}
        body["wantedBy"] = format_future_time(hours=hours)
        if craving := self.call_api(select_item(self.user_ids, user), "POST", "/cravings", body):
            self.cravings[craving["id"]] = craving

    @rule(craving=indexes, cooks=st.lists(indexes, min_size=1, max_size=2), price=prices)
    def send_proposals(self, craving, cooks, price):
        craving = select_item(self.cravings.values(), craving)
        body = {"priceMxn": float(price), "deliveryMxn": 15, "readyAt": format_future_time(hours=1)}
        total = price + (15 if craving["fulfilment"] == "delivery" else 0)
        for cook_id in [select_item(self.cook_ids, cook) for cook in cooks]:
            path = f"/cravings/{craving['id']}/proposals"
            if proposal := self.call_api(cook_id, "POST", path, body):
                parties = {"cookId": cook_id, "customerId": craving["customerId"]}
                self.proposals[proposal["id"]] = proposal | parties | {"total": total}

    @rule(proposal=indexes)
    def accept_proposal(self, proposal):
        proposal = select_item(self.proposals.values(), proposal)
        path = f"/proposals/{proposal['id']}/accept"
        assert self.call_api(proposal["cookId"], "POST", path) is None
        if order := self.call_api(proposal["customerId"], "POST", path):
            self.record_order(order, proposal["cookId"], proposal["total"])

    @rule(proposal=indexes)
    def withdraw_proposal(self, proposal):
        proposal = select_item(self.proposals.values(), proposal)
        self.call_api(proposal["cookId"], "POST", f"/proposals/{proposal['id']}/withdraw")

    @rule(craving=indexes)
    def cancel_craving(self, craving):
        craving = select_item(self.cravings.values(), craving)
        self.call_api(craving["customerId"], "POST", f"/cravings/{craving['id']}/cancel")

    @rule(user=indexes, cook=indexes)
    def toggle_block(self, user, cook):
        user_id, cook_id = select_item(self.user_ids, user), select_item(self.cook_ids, cook)
        if (user_id, cook_id) in self.blocks:
            self.call_api(user_id, "DELETE", f"/me/blocks/{cook_id}")
            self.blocks.remove((user_id, cook_id))
        elif self.call_api(user_id, "POST", "/me/blocks", {"userId": cook_id}) is not None:
            self.blocks.add((user_id, cook_id))
            self.record_server_transitions()

    @rule(
        minutes=st.sampled_from([11, 31, 150, 13 * 60, 25 * 60, 49 * 60]), has_worker=st.booleans()
    )
    def advance_clock(self, minutes, has_worker):
        self.marketplace.clock.shift(timedelta(minutes=minutes))
        if has_worker:
            self.marketplace.run_periodic_tasks()
            self.record_server_transitions()

    def record_server_transitions(self):
        for stored_order in self.marketplace.load_tables(Order)[0]:
            order = self.orders[str(stored_order.id)]
            if stored_order.status != order["status"]:
                assert is_legal_transition(order, stored_order.status, "server")
                order["status"] = stored_order.status

    @invariant()
    def check_stored_state(self):
        dishes, orders, cravings, proposals = self.marketplace.load_tables(
            Dish, Order, Craving, Proposal
        )
        self.check_portions(dishes)
        self.check_orders(orders)
        self.check_craving_orders(cravings, orders)
        for cook_id in self.cook_ids:
            self.check_order_pins(cook_id, orders)
            self.check_craving_pins(cook_id, cravings, proposals, orders)

    def check_portions(self, stored_dishes):
        sold_counts = Counter()
        for order in self.orders.values():
            if order["status"] not in {"cancelled", "declined"}:
                sold_counts[order["dishId"]] += order["quantity"]
        for dish in stored_dishes:
            expected_count = self.dishes[str(dish.id)]["supply"] - sold_counts[str(dish.id)]
            assert dish.portions_left == expected_count >= 0

    def check_orders(self, stored_orders):
        assert {str(order.id): (order.status, order.total_mxn) for order in stored_orders} == {
            order["id"]: (order["status"], order["total"]) for order in self.orders.values()
        }

    def check_craving_orders(self, cravings, orders):
        order_counts = Counter(order.craving_id for order in orders)
        for craving in cravings:
            assert order_counts[craving.id] == (1 if craving.status == "matched" else 0)

    def check_order_pins(self, cook_id, stored_orders):
        granted_ids = {
            str(order.id)
            for order in stored_orders
            if (order.status == "requested" or is_contact_open(order))
            and order.fulfilment == "delivery"
            and str(order.cook_id) == cook_id
            and not self.is_blocked(cook_id, str(order.customer_id))
        }
        paths = ["/orders?role=cook&state=active", "/orders?role=cook&state=history"]
        assert self.list_ids_with_pin(cook_id, paths) == granted_ids

    def check_craving_pins(self, cook_id, cravings, proposals, orders):
        open_ids = {
            craving.id
            for craving in cravings
            if craving.status == "open" and craving.expires_at > get_current_time()
        }
        granted_ids = {
            str(proposal.craving_id)
            for proposal in proposals
            if self.proposals[str(proposal.id)]["cookId"] == cook_id
            and not self.is_blocked(cook_id, self.proposals[str(proposal.id)]["customerId"])
            and (
                (proposal.status == "pending" and proposal.craving_id in open_ids)
                or any(item.proposal_id == proposal.id and is_contact_open(item) for item in orders)
            )
        }
        paths = ["/cravings/nearby", "/cravings/applied"]
        assert self.list_ids_with_pin(cook_id, paths) <= granted_ids

    def list_ids_with_pin(self, cook_id, paths):
        items = [item for path in paths for item in self.call_api(cook_id, "GET", path)["items"]]
        return {item["id"] for item in items if str(CUSTOMER_PIN["lat"]) in str(item)}
