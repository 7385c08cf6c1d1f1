from tests.isolation.operations import OPENAPI, OPERATIONS

# Strings that hold a decimal or a date. Their types limit them, which JSON Schema cannot state.
PARSED_FIELDS = {"amount", "paidAt", "quantity", "salePrice", "taxPct", "unitPrice", "value"}
LIMIT_KEYWORDS = {
    "string": {"maxLength", "enum", "const", "format"},
    "array": {"maxItems"},
    "integer": {"maximum", "exclusiveMaximum"},
    "number": {"maximum", "exclusiveMaximum"},
}


def list_unlimited_paths(schema, path):
    if "$ref" in schema:
        name = schema["$ref"].rpartition("/")[2]
        return list_unlimited_paths(OPENAPI["components"]["schemas"][name], name)
    keywords = LIMIT_KEYWORDS.get(schema.get("type"))
    is_file = "contentMediaType" in schema
    paths = [path] if keywords and not keywords & schema.keys() and not is_file else []
    for child in [*schema.get("anyOf", []), *([schema["items"]] if "items" in schema else [])]:
        paths += list_unlimited_paths(child, path)
    for name, child in schema.get("properties", {}).items():
        if name not in PARSED_FIELDS:
            paths += list_unlimited_paths(child, f"{path}.{name}")
    return paths


def test_every_request_value_has_a_stated_limit():
    unlimited_paths = set()
    for operation_id, operation in OPERATIONS.items():
        for parameter in operation.get("parameters", []):
            if parameter["in"] == "query":
                unlimited_paths.update(
                    list_unlimited_paths(parameter["schema"], f"{operation_id}.{parameter['name']}")
                )
        for content in operation.get("requestBody", {}).get("content", {}).values():
            unlimited_paths.update(list_unlimited_paths(content["schema"], operation_id))

    assert sorted(unlimited_paths) == []
