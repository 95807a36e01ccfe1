"""Request builders for a salon's branches, services, invitations and photos."""

from io import BytesIO

from PIL import Image

from plait.models.audit import AuditEntry

BRANCH_REQUEST = {
    "name": "Bastille",
    "address": "4 Rue du Peigne",
    "city": "Paris",
    "lat": 48.853,
    "lng": 2.369,
    "timeZone": "Europe/Paris",
    "avgServiceMin": 30,
    "hours": [{"weekday": 5, "opensAt": "18:00", "closesAt": "02:00"}],
}

SERVICE_REQUEST = {
    "category": "wash_cut_blowdry",
    "name": "Short cut",
    "priceCents": 8000,
    "memberPriceCents": 6000,
    "durationMin": 30,
}


def invite_staff(api, salon, email, **fields):
    request = {"email": email, "title": "Stylist", "branchIds": [salon.branch.id]} | fields
    return api.post(salon.owner, f"/salons/{salon.id}/invitations", request)


def encode_image(size=(40, 30), image_format="JPEG", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


def upload_photo(api, salon, content=None):
    files = {"file": ("photo.jpg", encode_image() if content is None else content, "image/jpeg")}
    return api.post(salon.owner, f"/branches/{salon.branch.id}/photos", files=files)


def upload_staff_photo(api, account, content=None):
    files = {"file": ("photo.jpg", encode_image() if content is None else content, "image/jpeg")}
    return api.put(account, "/me/employment/photo", files=files)


def list_audit_actions(factory):
    return [entry.action for entry in factory.list_rows(AuditEntry)]


def remove_branch(api, salon):
    return api.delete(salon.owner, f"/branches/{salon.branch.id}")
