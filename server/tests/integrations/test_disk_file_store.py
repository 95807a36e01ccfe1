from plait.integrations.disk_file_store import DiskFileStore


def test_saved_file_is_readable_by_its_key(tmp_path):
    store = DiskFileStore(tmp_path / "uploads")

    assert store.get_path(store.save_file(b"content", "jpg")).read_bytes() == b"content"


def test_deleted_file_has_no_path(tmp_path):
    store = DiskFileStore(tmp_path)
    key = store.save_file(b"content", "jpg")

    store.delete_file(key)

    assert store.get_path(key) is None


def test_key_cannot_name_a_file_outside_the_directory(tmp_path):
    (tmp_path / "uploads").mkdir()
    (tmp_path / "private.txt").write_text("private")

    assert DiskFileStore(tmp_path / "uploads").get_path("../private.txt") is None
