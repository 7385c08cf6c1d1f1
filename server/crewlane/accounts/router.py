from fastapi import APIRouter

from crewlane.accounts.routes import account, providers, sign_in

router = APIRouter(tags=["accounts"])
router.include_router(sign_in.router)
router.include_router(providers.router)
router.include_router(account.router)
