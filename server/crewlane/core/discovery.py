from functools import cache
from importlib import import_module
from importlib.util import find_spec
from pkgutil import iter_modules
from types import ModuleType

import crewlane


@cache
def import_domain_modules(module_name: str) -> list[ModuleType]:
    """Import `crewlane.<domain>.<module_name>` from every domain that has it."""
    qualified_names = [
        f"crewlane.{package.name}.{module_name}"
        for package in iter_modules(crewlane.__path__)
        if package.ispkg
    ]
    return [import_module(name) for name in qualified_names if find_spec(name)]
