UNSCOPED_OPERATIONS = dict.fromkeys(
    ["sign_up", "sign_in", "sign_out", "get_account"], "concerns the caller's own account"
)
