"""Refuses a change to a setting that gives the stored amounts or PIN hashes their meaning."""

from sqlalchemy import ColumnElement, exists, select

from plait.config import SettingError
from plait.models.salons import Service
from plait.models.settings import PinnedSetting
from plait.models.wallets import Transaction, Wallet
from plait.services.common.unit_of_work import UnitOfWork, transactional
from plait.services.wallet.pin_verification import apply_pepper


@transactional
def check_pinned_settings(work: UnitOfWork) -> None:
    """Raise `SettingError` if stored rows were written under another currency or pepper."""
    currency_code = work.context.settings.currency_code
    has_amounts = exists(Transaction.id) | exists(Service.id)
    pinned_code = _pin_setting(work, "CURRENCY_CODE", currency_code, has_amounts)
    if pinned_code != currency_code:
        raise SettingError(
            f"CURRENCY_CODE is {currency_code}, but the database holds amounts in {pinned_code}."
        )

    pepper_digest = apply_pepper(work.context, "PIN_PEPPER")
    has_pin_hashes = exists().where(Wallet.pin_hash.is_not(None))
    if _pin_setting(work, "PIN_PEPPER", pepper_digest, has_pin_hashes) != pepper_digest:
        raise SettingError("PIN_PEPPER differs from the value that hashed the stored passwords.")


def _pin_setting(work: UnitOfWork, name: str, value: str, is_in_use: ColumnElement[bool]) -> str:
    """Return the pinned value, after storing `value` unless an earlier one is in use."""
    work.retry_on_key_violation()
    setting = work.lock_optional_row(PinnedSetting, name) or work.insert_row(
        PinnedSetting(name=name, value=value)
    )
    if not work.session.scalar(select(is_in_use)):
        setting.value = value
    return setting.value
