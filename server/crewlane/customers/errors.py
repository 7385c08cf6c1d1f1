from crewlane.core.errors import ConflictError, InvalidInputError


class CustomerRequiredError(InvalidInputError):
    message = "Choose a customer."
    field = "customerName"


class CustomerNameTakenError(ConflictError):
    code = "customer_name_taken"
    message = "A customer with this name already exists."
    field = "name"


class CustomerInUseError(ConflictError):
    code = "customer_in_use"
    message = "A customer with deals, quotations or invoices can’t be deleted."
