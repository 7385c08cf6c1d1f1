import asyncio
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

password_context = CryptContext(schemes=["argon2"])
# One hash takes 64 MB, so the thread count bounds the memory of a burst of sign-ins.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="argon2")


async def hash_password(password: str) -> str:
    return await asyncio.wrap_future(_executor.submit(password_context.hash, password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With `password_hash=None` this takes as long as a real check, and returns False."""
    return await asyncio.wrap_future(
        _executor.submit(password_context.verify, password, password_hash)
    )
