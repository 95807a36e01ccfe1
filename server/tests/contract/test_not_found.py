import re

from plait.errors.records import RECORD_TYPES_BY_PATH_PARAMETER
from plait.models.base import generate_id
from tests.contract.operations import OPERATIONS


def list_path_parameters(operation):
    return re.findall(r"{(\w+)}", operation.path)


def test_every_path_parameter_has_a_record_type():
    names = {name for operation in OPERATIONS.values() for name in list_path_parameters(operation)}

    assert names <= RECORD_TYPES_BY_PATH_PARAMETER.keys()


def test_not_found_names_the_record_in_the_path(api, customer):
    error = api.get(customer, f"/orders/{generate_id()}").json()

    assert (error["message"], error["details"]) == (
        "We couldn’t find that bill.",
        {"recordType": "order"},
    )


def test_not_found_names_a_record_in_the_query_instead_of_the_path(api, factory):
    response = api.get(None, f"/salons/{factory.create_salon().id}?branchId={generate_id()}")

    assert response.json()["message"] == "We couldn’t find that branch."


def test_not_found_is_the_same_for_a_missing_record_and_another_salons(api, factory, scenario):
    other_owner = factory.create_salon().owner
    foreign_errors, missing_errors = {}, {}

    for operation in filter(list_path_parameters, OPERATIONS.values()):
        request = operation.build_request(scenario)
        response = api.send_request(operation.method, other_owner, **request)
        if response.status_code != 404:
            continue
        record_id = scenario.values[list_path_parameters(operation)[-1]]
        request["path"] = request["path"].replace(record_id, generate_id())
        foreign_errors[operation.id] = response.json()
        missing_errors[operation.id] = api.send_request(
            operation.method, other_owner, **request
        ).json()

    assert "get_order" in foreign_errors
    assert foreign_errors == missing_errors
