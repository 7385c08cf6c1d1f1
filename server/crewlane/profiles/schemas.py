from crewlane.accounts.schemas import DisplayName
from crewlane.core.schemas import ApiModel


class ProfileUpdate(ApiModel):
    display_name: DisplayName
