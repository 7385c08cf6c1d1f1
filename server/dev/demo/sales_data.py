"""The demo company's customers, leads and open deals. Everything here is invented."""

from crewlane.deals.models import DealStage
from crewlane.leads.models import LeadStage

# Keyed by the domain of the email address: name, contact, address.
CUSTOMERS = {
    "alder": ("Alder & Finch Hotels", "Dana Kerr", "14 Harbour Parade\nPortland, ME 04101"),
    "marlow": ("Marlow Coffee Roasters", "Ivo Marlow", "220 Canal Street\nProvidence, RI 02903"),
    "kestrel": ("Kestrel Offices", "Ruth Adeyemi", "9 Exchange Place\nBoston, MA 02109"),
    "orchard": ("Orchard Lane Museum", "Felix Brandt", "1 Orchard Lane\nHudson, NY 12534"),
    "saltwater": ("Saltwater Bistro", "Marisol Vega", "48 Pier Road\nNewport, RI 02840"),
    "birch": ("Birch Clinic", "Hana Novak", "300 Birch Avenue\nAlbany, NY 12207"),
    "penny": ("Penny Books", "Oscar Lind", "77 College Street\nBurlington, VT 05401"),
    "tern": ("Tern Architects", "Leila Moss", "5 Foundry Yard\nBrooklyn, NY 11201"),
    "juniper": ("Juniper Spa", "Anika Rao", "12 Spring Hill\nLenox, MA 01240"),
    "copper": ("Copper Street Cinema", "Will Harte", "61 Copper Street\nTroy, NY 12180"),
    "northgate": ("Northgate School", "Joan Pryce", "2 Northgate Road\nConcord, NH 03301"),
}

# Name, company, source, stage, owner.
LEADS = [
    ("Clara Whitby", "Whitby Yoga Studio", "Website", LeadStage.NEW, "elena"),
    ("Marcus Oyelaran", "Dockside Lofts", "Trade show", LeadStage.NEW, "tomas"),
    ("Yuki Hara", "Hara Ceramics", "Referral", LeadStage.NEW, "maya"),
    ("Nils Ekberg", "Granite Climbing Gym", "Website", LeadStage.CONTACTED, "elena"),
    ("Bea Santoro", "Santoro Bakery", "Showroom", LeadStage.CONTACTED, "tomas"),
    ("Imran Qureshi", "Lantern Coworking", "Referral", LeadStage.QUALIFIED, "elena"),
    ("Paula Reyes", "Reyes Dental", "Cold call", LeadStage.LOST, "tomas"),
]

# Customer, title, value, stage, owner. A later one is higher in its column.
OPEN_DEALS = [
    ("juniper", "Treatment rooms", "8900", DealStage.PROSPECT, "tomas"),
    ("marlow", "Second roastery", "12400", DealStage.PROSPECT, "maya"),
    ("tern", "Riverside apartments", "21000", DealStage.PROSPECT, "elena"),
    ("penny", "Store rollout", "15000", DealStage.NEGOTIATION, "tomas"),
    ("birch", "Ward lighting", "22500", DealStage.NEGOTIATION, "elena"),
    ("alder", "Lobby pendants", "6859.80", DealStage.PROPOSAL, "maya"),
    ("saltwater", "Private dining room", "9200", DealStage.PROPOSAL, "elena"),
    ("orchard", "Gallery track system", "12750", DealStage.PROPOSAL, "tomas"),
    ("kestrel", "Atrium relighting", "18400", DealStage.PROPOSAL, "elena"),
]

# Days since the win, customer, title, quantities by SKU, the share that has been paid.
WonDeal = tuple[int, str, str, dict[str, int], str]
WON_DEALS: list[WonDeal] = [
    (470, "northgate", "Library lighting", {"FX-4120": 60}, "1"),
    (410, "copper", "Foyer sconces", {"FX-3105": 70}, "1"),
    (345, "kestrel", "Third floor fit-out", {"FX-4120": 85, "EL-0522": 40}, "1"),
    (310, "alder", "Guest corridors", {"FX-3105": 150, "EL-0310": 8}, "1"),
    (282, "penny", "Reading room", {"FX-1042": 48}, "1"),
    (250, "orchard", "Sculpture hall", {"FX-2210": 130, "MT-0200": 45}, "1"),
    (219, "marlow", "Café counter", {"FX-1042": 56, "LP-0927": 112}, "1"),
    (188, "birch", "Waiting areas", {"FX-4120": 96, "EL-0310": 10}, "1"),
    (157, "tern", "Studio refit", {"FX-4120": 72, "MT-0315": 72}, "1"),
    (128, "kestrel", "Meeting suites", {"FX-1042": 64, "EL-0310": 22}, "1"),
    (96, "alder", "Ballroom", {"FX-1042": 92, "EL-0310": 6}, "1"),
    (80, "juniper", "Reception", {"FX-3105": 38}, "0"),
    (64, "penny", "Window displays", {"FX-2210": 110, "MT-0200": 36}, "1"),
    (45, "tern", "Model workshop", {"FX-4120": 74}, "0.5"),
    (27, "birch", "Pharmacy", {"FX-4120": 58, "EL-0522": 24}, "1"),
    (7, "kestrel", "Stairwell sensors", {"EL-0522": 120, "FX-3105": 44}, "1"),
    (4, "orchard", "Gift shop", {"FX-4120": 30, "LP-1010": 240}, "0"),
]

# Days since the loss, customer, title, value, reason.
LOST_DEALS = [
    (300, "copper", "Auditorium", "19500", "The renovation was postponed."),
    (205, "northgate", "Sports hall", "14200", "Lost the tender on price."),
    (112, "juniper", "Pool lighting", "9800", "They need underwater fittings."),
    (38, "alder", "Car park", "11600", "They chose their electrician’s supplier."),
    (5, "birch", "Staff canteen", "5400", "No budget this year."),
    (3, "penny", "Warehouse", "7300", "Our lead time was too long."),
]

# Author, days ago, text.
DEAL_NOTES = [
    ("maya", 6, "Walked the lobby with Dana. The ceiling is 5.2 m, so we need the long kits."),
    ("elena", 1, "They want brass, 24 units. Install has to be done before the spring season."),
]
