import asyncio
import inspect

POLL_INTERVAL_SECONDS = 0.02


async def wait_until(predicate, *, timeout_seconds=20):
    """Return the first truthy result of `predicate`, which may be a coroutine function."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = predicate()
            if inspect.isawaitable(result):
                result = await result
            if result:
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
