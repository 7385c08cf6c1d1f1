from decimal import Decimal

from crewlane.core.errors import ConflictError
from crewlane.core.money import format_money


class PaymentExceedsBalanceError(ConflictError):
    code = "payment_exceeds_balance"
    field = "amount"

    def __init__(self, *, amount: Decimal, balance: Decimal, currency: str) -> None:
        message = f"Enter {format_money(balance, currency)} or less, the balance due."
        super().__init__(
            f"amount={amount} exceeds balance={balance}",
            message=message if balance else "Nothing is left to pay.",
        )


class PaymentReportClosedError(ConflictError):
    code = "payment_report_closed"
    message = "Someone has already answered this payment report."


class TooManyPaymentReportsError(ConflictError):
    code = "too_many_payment_reports"
    message = "Your earlier reports are still being checked. Try again once they’re confirmed."
    field = "reference"
