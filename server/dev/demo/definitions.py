"""The fictional salons and people of the demo."""

from dataclasses import dataclass

from plait.enums import ServiceCategory

DEMO_PIN = "246810"


@dataclass(frozen=True)
class DemoAccount:
    role: str
    display_name: str
    email: str


@dataclass(frozen=True)
class DemoBranch:
    name: str
    address: str
    city: str
    lat: float
    lng: float
    # Equal times mean that the branch never closes, so the demo has a queue at any hour.
    opens_at: str = "00:00"
    closes_at: str = "00:00"


@dataclass(frozen=True)
class DemoService:
    name: str
    category: ServiceCategory
    price_cents: int
    member_price_cents: int
    duration_min: int


CUSTOMER = DemoAccount("Customer", "Inès Morel", "ines@example.com")
STYLIST = DemoAccount("Stylist", "Théo", "theo@example.com")
CASHIER = DemoAccount("Cashier", "Maya", "maya@example.com")
OWNER = DemoAccount("Owner", "Camille", "camille@example.com")
OPERATOR = DemoAccount("Operator", "Noor Benali", "noor@example.com")
PICKER_ACCOUNTS = (CUSTOMER, STYLIST, CASHIER, OWNER, OPERATOR)

# The salon of the picker's staff accounts, and the one whose staff the dev server simulates.
MAIN_SALON_NAME = "Atelier Lune"
SIMULATED_SALON_NAME = "Maison Ocre"

BRANCHES_BY_SALON_NAME = {
    MAIN_SALON_NAME: [
        DemoBranch("Marais", "18 Rue des Tresses", "Paris", 48.8589, 2.3598),
        DemoBranch("Montmartre", "4 Rue du Chignon", "Paris", 48.8847, 2.3383),
        DemoBranch("Odéon", "27 Quai des Boucles", "Paris", 48.8518, 2.3389),
    ],
    SIMULATED_SALON_NAME: [DemoBranch("Rivoli", "9 Rue de la Frange", "Paris", 48.8581, 2.3480)],
    "Studio Sauge": [DemoBranch("Bastille", "52 Rue des Mèches", "Paris", 48.8532, 2.3671)],
    "Le Peigne Noir": [
        DemoBranch("Sentier", "3 Cour du Rasoir", "Paris", 48.8675, 2.3474, "11:00", "22:00")
    ],
    "Boucle d’Or": [
        DemoBranch("Canal", "71 Quai des Nattes", "Paris", 48.8715, 2.3653, "09:00", "19:00")
    ],
    "Salon Azur": [
        DemoBranch("Panthéon", "14 Rue du Miroir", "Paris", 48.8462, 2.3464, "09:30", "20:00")
    ],
    "Chez Margaux": [
        DemoBranch("Oberkampf", "88 Rue des Épis", "Paris", 48.8655, 2.3772, "10:00", "19:30")
    ],
    "Nuit Blonde": [
        DemoBranch("Pigalle", "6 Rue des Reflets", "Paris", 48.8812, 2.3366, "18:00", "02:00")
    ],
    "La Soie": [DemoBranch("Terreaux", "12 Rue du Ruban", "Lyon", 45.7675, 4.8335)],
    "Carré Cuivre": [DemoBranch("Bellecour", "30 Rue des Ondes", "Lyon", 45.7578, 4.8320)],
    "Brume": [
        DemoBranch("Brotteaux", "5 Allée du Henné", "Lyon", 45.7668, 4.8590, "09:00", "19:00")
    ],
    "Les Ciseaux Verts": [
        DemoBranch("Saint-Jean", "21 Rue du Bigoudi", "Lyon", 45.7622, 4.8273, "10:00", "20:00")
    ],
}

PENDING_SALON_NAME = "Mèche Rebelle"
PENDING_SALON_BRANCH = DemoBranch("Belleville", "40 Rue des Franges", "Paris", 48.8722, 2.3768)

SERVICES = (
    DemoService("Cut and blow-dry", ServiceCategory.WASH_CUT_BLOWDRY, 8000, 6000, 45),
    DemoService("Short cut", ServiceCategory.WASH_CUT_BLOWDRY, 4500, 3600, 25),
    DemoService("Full colour", ServiceCategory.COLORING, 15000, 12000, 90),
    DemoService("Soft wave perm", ServiceCategory.PERM, 18000, 14400, 120),
    DemoService("Repair treatment", ServiceCategory.CARE, 5000, 3990, 30),
)

MEMBER_NAMES = (
    "Hugo Petit",
    "Sami Haddad",
    "Clara Roux",
    "Léa Fontaine",
    "Yanis Diallo",
    "Zoé Marchand",
    "Mei Laurent",
    "Oscar Vidal",
)
WALK_IN_NAMES = ("Odile", "Basile", "Nadia", "Félix", "Salomé", "Idris", "Agathe", "Marius")
OWNER_NAMES = ("Lou", "Sacha", "Élise", "Karim", "Jade", "Margaux")
