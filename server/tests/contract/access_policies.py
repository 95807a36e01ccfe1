"""Who may call each operation. A new route must be added to one of these policies."""

from dataclasses import dataclass

ACTORS = (
    "customer",
    "other_customer",
    "stylist",
    "other_branch_staff",
    "other_salon_owner",
    "deactivated_staff",
)


@dataclass(frozen=True)
class AccessPolicy:
    """Every actor other than `permitted_actor` and `also_permitted` must be refused."""

    permitted_actor: str
    also_permitted: tuple[str, ...]
    operation_ids: str


POLICIES = (
    # Public.
    AccessPolicy(
        "signed_out",
        ACTORS,
        """
        send_sign_in_code sign_in refresh_tokens get_health check_reachability get_readiness
        list_cities list_nearby_salons get_salon_detail get_photo get_join_preview
        get_public_settings count_salons
        """,
    ),
    # Any account. These operations name no private record and act on the caller.
    AccessPolicy(
        "customer",
        ACTORS,
        """
        sign_out sign_out_other_devices get_profile update_profile register_push_token
        send_email_change_code change_own_email
        preview_account_deletion delete_account get_hair_profile save_hair_profile
        get_idempotency_key_status
        update_hair_profile list_own_visit_notes
        delete_hair_profile list_received_invitations issue_member_code list_time_zones
        list_companions list_visited_salons
        create_salon claim_coupon list_own_coupons list_my_orders list_my_service_cards
        set_pin verify_pin send_pin_reset_code reset_pin get_summary join_queue create_topup
        get_wallet_overview list_wallet_entries request_withdrawal
        """,
    ),
    # Any active staff member, for their own recordings, photo and visibility.
    AccessPolicy(
        "stylist",
        ("other_branch_staff", "other_salon_owner"),
        """
        upload_voice_clip get_greeting save_greeting delete_greeting
        update_employment save_staff_photo remove_staff_photo
        """,
    ),
    # The customer to whom the record belongs.
    AccessPolicy(
        "customer",
        (),
        """
        postpone_ticket dismiss_ticket_outcome set_visit_note_sharing delete_own_visit_note
        set_hair_profile_sharing accept_invitation cancel_ticket decline_order
        list_payment_options pay_order get_topup cancel_topup get_withdrawal
        """,
    ),
    # That customer, or the branch's staff.
    AccessPolicy("customer", ("stylist",), "get_ticket get_order get_order_visit_notes"),
    # That customer, or the staff of the salon that recorded the clip.
    AccessPolicy("customer", ("stylist", "other_branch_staff"), "get_voice_clip"),
    # The salon's staff.
    AccessPolicy(
        "stylist",
        ("other_branch_staff",),
        """
        get_calendar get_own_metrics list_member_visit_notes
        list_branches list_services list_staff search_members add_member get_member
        update_member_note create_guest replace_guest update_guest merge_guests link_guest
        get_member_hair_profile list_salon_orders get_default_card_price list_sold_products
        """,
    ),
    # The branch's staff.
    AccessPolicy(
        "stylist",
        (),
        """
        seat_ticket update_ticket requeue_ticket start_break end_break list_finished_tickets
        clear_queue add_visit_note update_visit_note remove_visit_note
        get_queue add_walk_in set_queue_pause set_shift call_ticket call_ticket_again
        serve_ticket complete_ticket mark_no_show remove_ticket list_unbilled_tickets
        quote_order create_order cancel_order record_counter_payment redeem_guest_card
        get_order_draft get_order_permissions waive_ticket_charge
        """,
    ),
    # The branch's cashiers.
    AccessPolicy(
        "cashier", (), "refund_order issue_service_card preview_counter_topup confirm_counter_topup"
    ),
    AccessPolicy("cashier", (), "get_topup_allowance get_day_close close_day export_day_close"),
    # The salon's cashiers, who each get the rows of their own branches.
    AccessPolicy(
        "cashier", ("other_branch_staff",), "list_salon_transactions get_transaction_totals"
    ),
    AccessPolicy(
        "owner",
        (),
        """
        rename_salon create_branch replace_branch update_branch remove_branch reactivate_branch
        get_salon_approval submit_salon_application send_bank_account_code
        replace_queue_code add_branch_photo set_branch_cover remove_branch_photo
        create_service update_service remove_service update_staff remove_staff reactivate_staff
        get_tax_settings update_tax_settings
        list_sent_invitations invite_staff resend_invitation revoke_invitation
        create_coupon list_coupons replace_coupon update_coupon remove_coupon reactivate_coupon
        preview_campaigns send_campaign get_branch_dashboard get_salon_dashboard
        get_setup_progress get_settlement_balance get_settlement_statement list_settlement_lines
        get_revenue_report get_queue_report get_unused_visits list_audit_entries
        export_members export_transactions export_settlement_statement export_order_lines
        get_import_template preview_import start_import get_import list_imports undo_import
        delete_guest correct_imported_card close_imported_card
        """,
    ),
    AccessPolicy(
        "operator",
        (),
        """
        get_operator_overview list_operator_salons get_operator_salon update_salon_terms
        list_operator_settlement_lines record_transfer list_blocked_refunds
        list_pending_withdrawals complete_withdrawal list_completed_withdrawals
        reverse_withdrawal_completion reverse_transfer
        list_pending_applications approve_application decline_application
        list_settlement_runs start_settlement_run get_settlement_run export_payment_list
        mark_settlement_run_paid close_settlement_run
        find_receipts get_operator_order decline_refund find_customer get_customer
        list_customer_wallet_entries list_customer_orders list_customer_audit_entries
        sign_out_customer set_wallet_freeze change_customer_email
        """,
    ),
)

POLICIES_BY_OPERATION_ID = {
    operation_id: policy for policy in POLICIES for operation_id in policy.operation_ids.split()
}
