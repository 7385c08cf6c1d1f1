from crewlane.core.errors import ConflictError


class DuplicateSkuError(ConflictError):
    code = "duplicate_sku"
    message = "Another item, active or archived, already has this SKU."
    field = "sku"


class DuplicateCategoryError(ConflictError):
    code = "duplicate_category"
    message = "A category with this name already exists."
    field = "name"


class CategoryNotEmptyError(ConflictError):
    code = "category_not_empty"
    message = "Move this category’s items, archived ones too, to another category first."


class InsufficientStockError(ConflictError):
    code = "insufficient_stock"
