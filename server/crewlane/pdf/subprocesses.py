import asyncio
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor, ThreadPoolExecutor
from multiprocessing import get_context

# Its one thread limits the subprocesses, and so their memory, to one at a time.
_launcher = ThreadPoolExecutor(max_workers=1)


async def render_in_subprocess(render_content: Callable[[], bytes]) -> bytes:
    """Run a picklable function without holding this process's GIL. Starting takes a second."""

    def wait_for_content() -> bytes:
        with ProcessPoolExecutor(max_workers=1, mp_context=get_context("spawn")) as executor:
            return executor.submit(render_content).result()

    return await asyncio.get_running_loop().run_in_executor(_launcher, wait_for_content)
