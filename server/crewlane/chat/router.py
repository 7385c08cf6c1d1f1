from fastapi import APIRouter

from crewlane.chat import channel_router, message_router

router = APIRouter(tags=["chat"])
router.include_router(channel_router.router)
router.include_router(message_router.router)
