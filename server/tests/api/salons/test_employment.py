from io import BytesIO

import pytest
from PIL import Image

from tests.support.accounts import delete_account
from tests.support.api_client import select_fields
from tests.support.salons import encode_image, upload_staff_photo


@pytest.fixture
def photo_url(api, stylist):
    return upload_staff_photo(api, stylist).json()["employment"]["photoUrl"]


def get_employment(api, account):
    return api.get(account, "/me").json()["employment"]


def test_new_staff_member_is_private_and_has_no_photo(api, stylist):
    assert select_fields(get_employment(api, stylist), "isPublic", "photoUrl") == (False, None)


def test_owner_cannot_make_a_colleague_public(api, salon, stylist):
    api.patch(salon.owner, f"/staff/{stylist.staff_id}", {"isPublic": True})

    assert not get_employment(api, stylist)["isPublic"]


def test_large_photo_becomes_a_jpeg_of_480_pixels(api, stylist):
    profile = upload_staff_photo(api, stylist, encode_image((1500, 2000), "PNG")).json()

    image = Image.open(BytesIO(api.get(stylist, profile["employment"]["photoUrl"]).content))

    assert (image.format, image.size) == ("JPEG", (360, 480))


def test_unsupported_file_keeps_the_previous_photo(api, stylist, photo_url):
    response = upload_staff_photo(api, stylist, b"<svg/>")

    assert response.json()["code"] == "unsupported_photo"
    assert get_employment(api, stylist)["photoUrl"] == photo_url


def test_new_photo_deletes_the_previous_file(api, stylist, photo_url):
    new_url = upload_staff_photo(api, stylist).json()["employment"]["photoUrl"]

    assert [api.get(stylist, url).status_code for url in (photo_url, new_url)] == [404, 200]


def test_photo_removal_deletes_the_file(api, stylist, photo_url):
    profile = api.delete(stylist, "/me/employment/photo").json()

    assert profile["employment"]["photoUrl"] is None
    assert api.get(stylist, photo_url).status_code == 404


def test_staff_removal_deletes_the_file(api, salon, stylist, photo_url):
    api.delete(salon.owner, f"/staff/{stylist.staff_id}").raise_for_status()

    assert api.get(None, photo_url).status_code == 404


def test_account_deletion_deletes_the_file(api, stylist, photo_url):
    delete_account(api, stylist).raise_for_status()

    assert api.get(None, photo_url).status_code == 404


def test_reactivated_staff_member_is_private_and_has_no_photo(
    api, salon, queue, stylist, photo_url
):
    api.patch(stylist, "/me/employment", {"isPublic": True}).raise_for_status()
    queue.send_action(queue.create_serving_ticket(stylist=stylist), "complete")
    api.delete(salon.owner, f"/staff/{stylist.staff_id}")

    api.post(salon.owner, f"/staff/{stylist.staff_id}/reactivate").raise_for_status()

    assert select_fields(get_employment(api, stylist), "isPublic", "photoUrl") == (False, None)


def test_queue_responses_hold_the_photo(queue, stylist, photo_url):
    ticket = queue.create_called_ticket(stylist=stylist)

    assert ticket["calledStaffPhotoUrl"] == photo_url
    for response in (queue.get_console(), queue.get_preview()):
        assert [row["photoUrl"] for row in response["stylists"]] == [None, photo_url]


def test_order_draft_holds_the_photo(api, salon, queue, customer, stylist, photo_url):
    queue.create_serving_ticket(customer, stylist=stylist)

    draft = api.get(stylist, f"/branches/{salon.branch.id}/order-draft?userId={customer.id}").json()

    assert [line["staffPhotoUrl"] for line in draft["lines"]] == [photo_url]


def test_order_line_holds_the_photo(api, salon, customer, order):
    profile = upload_staff_photo(api, salon.owner).json()

    [line] = api.get(customer, f"/orders/{order.id}").json()["lines"]

    assert line["staffPhotoUrl"] == profile["employment"]["photoUrl"]
