from functools import cache

from babel import Locale
from babel.numbers import get_territory_currencies

from crewlane.workspaces.schemas import CurrencyOption, RegionOptions, get_time_zone_names

TIME_ZONE_AREAS = (
    "Africa/",
    "America/",
    "Asia/",
    "Atlantic/",
    "Australia/",
    "Europe/",
    "Indian/",
    "Pacific/",
)


@cache
def get_region_options() -> RegionOptions:
    """Return the currencies in use today and the time zones named after a city."""
    english = Locale("en")
    codes = {
        code
        for territory in english.territories
        for code in get_territory_currencies(str(territory))
    }
    city_time_zones = [name for name in get_time_zone_names() if name.startswith(TIME_ZONE_AREAS)]
    return RegionOptions(
        currencies=[
            CurrencyOption(code=code, name=english.currencies.get(code, code))
            for code in sorted(codes)
        ],
        time_zones=[*sorted(city_time_zones), "UTC"],
    )
