"""One isolation case for each operation in the OpenAPI file.

For an operation that takes `X-Workspace-Id`, a module here defines
`async def build_<operation id>_request(caller, foreign)`. Both arguments are clients of admins of
separate workspaces. The function creates records as `foreign`, and returns an otherwise valid,
unsent request of `caller` that names their ids, or a list with one request for each id position.

Any other operation is listed in the module's `UNSCOPED_OPERATIONS`, with what guards it instead.
"""

from importlib import import_module
from pkgutil import iter_modules

MODULES = [import_module(f"{__name__}.{module.name}") for module in iter_modules(__path__)]

UNSCOPED_OPERATIONS = {
    operation_id
    for module in MODULES
    for operation_id in getattr(module, "UNSCOPED_OPERATIONS", {})
}


async def build_requests(operation_id, *, caller, foreign):
    function_name = f"build_{operation_id}_request"
    modules = [module for module in MODULES if hasattr(module, function_name)]
    assert modules, f"tests/isolation/cases defines no {function_name}"
    requests = await getattr(modules[0], function_name)(caller, foreign)
    return requests if isinstance(requests, list) else [requests]
