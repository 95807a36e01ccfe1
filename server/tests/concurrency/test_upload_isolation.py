from concurrent.futures import ThreadPoolExecutor, as_completed
from itertools import islice

from tests.support.concurrency import count_outcomes
from tests.support.file_decoders import block_decoder
from tests.support.orders import pay_at_counter
from tests.support.salons import upload_photo


def test_order_is_paid_while_four_previews_wait_for_the_decoder(
    members, api, salon, order, file_decoder, tmp_path
):
    with (
        ThreadPoolExecutor(4) as executor,
        block_decoder(file_decoder, "spreadsheet", salon.owner.id, tmp_path),
    ):
        previews = [executor.submit(members.preview_import, "Name\nInès") for _ in range(4)]

        assert pay_at_counter(api, salon.owner, order.id).is_success
        assert not any(preview.done() for preview in previews)

    assert [preview.result()["guestCount"] for preview in previews] == [1] * 4


def test_45_uploads_from_one_account_leave_a_decoder_slot_for_another(
    api, factory, salon, file_decoder, tmp_path
):
    other_salon = factory.create_salon()
    with (
        ThreadPoolExecutor(12) as executor,
        block_decoder(file_decoder, "photo", salon.owner.id, tmp_path),
    ):
        uploads = [executor.submit(upload_photo, api, salon) for _ in range(45)]
        list(islice(as_completed(uploads), 38))
        other_upload = executor.submit(upload_photo, api, other_salon)

    outcomes = count_outcomes(upload.result() for upload in uploads)
    assert outcomes == {"success": 6, "photo_limit_reached": 1, "service_unavailable": 38}
    assert other_upload.result().is_success
