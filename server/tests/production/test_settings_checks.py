from dataclasses import replace

import pytest
from pydantic import SecretStr

from benchmarks.processes import run_plait
from plait.config import SettingError
from plait.integrations.disk_file_store import DiskFileStore
from plait.main import check_settings

CHANGED_SETTINGS = [("currency_code", "JPY"), ("pin_pepper", SecretStr("x" * 32))]


def change_setting(context, name, value):
    return replace(context, settings=context.settings.model_copy(update={name: value}))


@pytest.mark.parametrize(("name", "value"), CHANGED_SETTINGS)
def test_setting_that_stored_rows_depend_on_cannot_change(context, factory, name, value):
    check_settings(context)
    factory.create_customer(balance_cents=1000)

    with pytest.raises(SettingError, match=name.upper()):
        check_settings(change_setting(context, name, value))
    check_settings(context)


@pytest.mark.parametrize(("name", "value"), CHANGED_SETTINGS)
def test_setting_changed_on_an_empty_database_becomes_the_pinned_one(context, factory, name, value):
    check_settings(context)
    check_settings(change_setting(context, name, value))
    factory.create_customer(balance_cents=1000)

    with pytest.raises(SettingError, match=name.upper()):
        check_settings(context)


def test_unusable_upload_directory_is_refused(context, tmp_path):
    (tmp_path / "file").touch()

    with pytest.raises(SettingError, match="UPLOAD_DIRECTORY"):
        check_settings(replace(context, file_store=DiskFileStore(tmp_path / "file")))


def test_serve_exits_with_the_name_of_a_changed_setting(context, database, factory):
    check_settings(context)
    factory.create_customer(balance_cents=1000)

    with (
        pytest.raises(RuntimeError, match="exited:\nCURRENCY_CODE is JPY"),
        run_plait(database.write_engine.url, environment={"CURRENCY_CODE": "JPY"}),
    ):
        pass
