from uuid import UUID

from fastapi import APIRouter

from itacate.auth.dependencies import CurrentCaller, CurrentUser
from itacate.core.events import commit_and_publish_events
from itacate.core.pagination import PageQueryDep
from itacate.core.runtime import SessionDep
from itacate.reviews import queries, service
from itacate.reviews.schemas import ReviewCreate, ReviewDetail, ReviewPage, ReviewUpdate

router = APIRouter(tags=["reviews"])


@router.post("/reviews", status_code=201)
async def create_review(
    body: ReviewCreate, session: SessionDep, caller: CurrentCaller
) -> ReviewDetail:
    review = await service.create_review(session, caller.user_id, body)
    await commit_and_publish_events(session)
    return await queries.get_review_detail(session, review.id, caller.user_id)


@router.patch("/reviews/{review_id}")
async def update_review(
    review_id: UUID, body: ReviewUpdate, session: SessionDep, caller: CurrentCaller
) -> ReviewDetail:
    await service.update_review(session, review_id, caller.user_id, body)
    await commit_and_publish_events(session)
    return await queries.get_review_detail(session, review_id, caller.user_id)


@router.get("/kitchens/{kitchen_id}/reviews")
async def list_kitchen_reviews(
    kitchen_id: UUID, page_query: PageQueryDep, session: SessionDep, caller: CurrentCaller
) -> ReviewPage:
    return await queries.list_kitchen_reviews(session, kitchen_id, caller.user_id, page_query)


@router.get("/me/reviews")
async def list_received_reviews(
    page_query: PageQueryDep, session: SessionDep, user: CurrentUser
) -> ReviewPage:
    """The reviews that kitchens wrote about the caller as a customer."""
    return await queries.list_reviews(session, user, user.id, page_query)
