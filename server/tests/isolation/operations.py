import json

from dev.settings import SERVER_DIRECTORY

OPENAPI = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())
OPERATIONS = {
    operation["operationId"]: {**operation, "path": path, "method": method.upper()}
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}
WORKSPACE_OPERATION_IDS = [
    operation_id
    for operation_id, operation in OPERATIONS.items()
    if any(parameter["name"] == "X-Workspace-Id" for parameter in operation.get("parameters", []))
]
