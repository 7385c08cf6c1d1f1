SIGN_IN_OPERATIONS = [
    "sign_up",
    "sign_in",
    "request_password_reset",
    "reset_password",
    "list_providers",
    "start_provider_attempt",
    "receive_provider_redirect",
    "receive_provider_form",
    "sign_in_with_provider",
]
ACCOUNT_OPERATIONS = [
    "sign_out",
    "get_account",
    "get_sign_in_methods",
    "reauthenticate_with_password",
    "reauthenticate_with_provider",
    "change_password",
    "change_email",
    "send_verification_code",
    "verify_email",
    "link_provider",
    "unlink_provider",
    "sign_out_other_devices",
    "update_profile",
    "upload_avatar",
    "delete_avatar",
    "get_account_deletion_blockers",
    "delete_account",
]

UNSCOPED_OPERATIONS = {
    **dict.fromkeys(SIGN_IN_OPERATIONS, "precedes any session"),
    **dict.fromkeys(ACCOUNT_OPERATIONS, "concerns the caller's own account"),
    "download_avatar": "the random id is the credential",
}
