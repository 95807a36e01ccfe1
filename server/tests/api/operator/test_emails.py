"""The operator's emails, as a local SMTP server receives them from the production adapter."""

from dataclasses import replace

import pytest

from plait.config import SmtpSettings
from plait.enums import SalonStatus
from plait.integrations.smtp_mailer import SmtpMailer
from plait.models.salons import Salon
from tests.support.fakes import InlineExecutor
from tests.support.operator import (
    approve_application,
    decline_application,
    record_transfer,
    start_run,
    update_terms,
)
from tests.support.reports import sell_from_balance
from tests.support.settlement import OTHER_IBAN, create_creditor, create_debtor, submit_application
from tests.support.smtp import run_smtp_server
from tests.support.wallet import complete_counter_topup, use_counter_gateway

OPERATOR_SETTINGS = {
    "operator_name": "Coiffeurs de Paris",
    "support_email": "help@example.com",
    "operator_iban": OTHER_IBAN,
}


@pytest.fixture
def inbox():
    with run_smtp_server() as inbox:
        yield inbox


@pytest.fixture
def context(context, inbox):
    smtp_settings = SmtpSettings(
        smtp_host="127.0.0.1",
        smtp_port=inbox.port,
        smtp_security="none",
        smtp_sender="plait@example.com",
    )
    return replace(
        use_counter_gateway(context),
        settings=context.settings.model_copy(update=OPERATOR_SETTINGS),
        mailer=SmtpMailer(smtp_settings, InlineExecutor()),
    )


@pytest.fixture
def application_id(api, factory, operator, salon):
    factory.update_row(Salon, salon.id, status=SalonStatus.PENDING)
    return submit_application(api, salon).json()["unapprovedApplication"]["id"]


def read_emails(inbox, account):
    """Return the subject and body of each message that `account` has received."""
    return [
        (message["Subject"], message.get_content())
        for message in inbox.list_messages()
        if message["To"] == account.email
    ]


@pytest.mark.usefixtures("application_id")
def test_operator_gets_one_email_while_an_application_is_pending(api, inbox, operator, salon):
    submit_application(api, salon, legalName="Lune SAS")

    [(subject, _)] = read_emails(inbox, operator)

    assert subject == "Atelier Lune is waiting for approval"


def test_approval_email_has_the_limit_and_the_operators_signature(
    api, inbox, operator, salon, application_id
):
    approve_application(api, operator, application_id, creditLimitCents=150_000)

    [(subject, body)] = read_emails(inbox, salon.owner)

    assert subject == "Atelier Lune is approved"
    assert "1,500.00 EUR" in body
    assert body.splitlines()[-2:] == ["Coiffeurs de Paris", "help@example.com"]


def test_decline_email_has_the_reason(api, inbox, operator, salon, application_id):
    decline_application(api, operator, application_id, "Société inconnue")

    [(_, body)] = read_emails(inbox, salon.owner)

    assert "Société inconnue" in body


def test_suspension_email_has_the_reason(api, inbox, operator, salon):
    update_terms(api, operator, salon, participating=False, reason="Unpaid statement")

    [(subject, body)] = read_emails(inbox, salon.owner)

    assert subject == "Atelier Lune is suspended"
    assert "Unpaid statement" in body


def test_credit_warning_is_sent_once_from_80_percent(api, factory, inbox, customer):
    salon = factory.create_salon(credit_limit_cents=100_000)
    email_counts = []

    for amount_cents in (79_000, 1000, 1000):
        complete_counter_topup(api, salon, customer, amount_cents).raise_for_status()
        email_counts.append(len(read_emails(inbox, salon.owner)))

    assert email_counts == [0, 1, 1]


def test_credit_warning_is_sent_again_after_a_transfer(api, factory, inbox, customer, operator):
    salon = factory.create_salon(credit_limit_cents=100_000)
    complete_counter_topup(api, salon, customer, 80_000)
    record_transfer(api, operator, salon, "from_salon", 80_000)

    complete_counter_topup(api, salon, customer, 90_000)

    [_, (_, body)] = read_emails(inbox, salon.owner)
    assert "Top-ups you can still take: 100.00 EUR" in body


def test_debtors_settlement_email_has_the_operators_bank_account(api, factory, inbox, operator):
    salon = create_debtor(api, factory, "Boucle d’Or")

    [item] = start_run(api, operator).json()["items"]

    [(subject, body)] = read_emails(inbox, salon.owner)
    assert subject == "Statement 1 for Boucle d’Or"
    assert {
        "Statement for Boucle d’Or, up to 11 January 2027 at 12:00.",
        "You owe 200.00 EUR. Please pay it by bank transfer to Coiffeurs de Paris.",
        "IBAN: DE89 3704 0044 0532 0130 00",
        f"Reference: {item['remittanceText']}",
    } <= set(body.splitlines())


def test_creditors_settlement_email_names_the_account_to_be_paid(api, factory, inbox, operator):
    salon = create_creditor(api, factory, "Atelier Lune")

    start_run(api, operator)

    [(_, body)] = read_emails(inbox, salon.owner)
    assert "We will pay 60.00 EUR to your account ending in 1279" in body


def test_settlement_email_reports_a_missing_bank_account(api, factory, inbox, operator, salon):
    sell_from_balance(api, factory, salon)

    start_run(api, operator)

    [(_, body)] = read_emails(inbox, salon.owner)
    assert "no approved bank account" in body
