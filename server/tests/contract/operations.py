"""The operations of openapi.json, and a valid request for each one."""

import json
from dataclasses import dataclass

from dev.export_openapi import OUTPUT_PATH

OPENAPI = json.loads(OUTPUT_PATH.read_text())
CONDITIONALLY_REQUIRED_FIELDS = {
    "add_walk_in": ["displayName"],
    "list_nearby_salons": ["lat", "lng"],
}


def resolve_schema(schema):
    if "$ref" in schema:
        return OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return schema


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str
    definition: dict

    def build_request(self, scenario):
        """Return `ApiClient.send_request` arguments, with each required value from `scenario`."""
        values = scenario.values
        extra_names = CONDITIONALLY_REQUIRED_FIELDS.get(self.id, [])
        request = {
            "path": self.path.format(**values),
            "params": {
                parameter["name"]: values[parameter["name"]]
                for parameter in self.definition.get("parameters", [])
                if parameter["in"] == "query"
                and (parameter["required"] or parameter["name"] in extra_names)
            },
        }
        content = self.definition.get("requestBody", {}).get("content", {})
        if "multipart/form-data" in content:
            request["files"] = {"file": scenario.files[self.id]}
        elif content:
            required_names = resolve_schema(content["application/json"]["schema"]).get(
                "required", []
            )
            request["json"] = {name: values[name] for name in required_names + extra_names}
        return request

    def send_request(self, api, scenario, account):
        return api.send_request(self.method, account, **self.build_request(scenario))


OPERATIONS = {
    definition["operationId"]: Operation(
        definition["operationId"], method.upper(), path, definition
    )
    for path, definitions in OPENAPI["paths"].items()
    for method, definition in definitions.items()
}
