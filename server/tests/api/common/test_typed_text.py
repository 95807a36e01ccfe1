import pytest

from tests.support.discovery import list_salon_names

parametrize_by_spelling = pytest.mark.parametrize(
    ("name", "search"),
    [
        ("Boucle d’Or", "Boucle d'Or"),
        ("Boucle d'Or", "d’or"),
        ("Cœur", "coeur"),
        ("Coeur", "CŒUR"),
        ("O'Neil", "oneil"),
        ("O Neil", "o'neil"),
        ("Hélène Lefèvre", "Lefèvre, Hélène"),
        ("Ольга", "ОЛЬГА"),
    ],
)


@parametrize_by_spelling
def test_nearby_search_matches_another_spelling(api, factory, salon, name, search):
    factory.create_salon(name=name)

    assert list_salon_names(api, city="Paris", search=search) == [name]


@parametrize_by_spelling
def test_member_search_matches_another_spelling(members, factory, salon, name, search):
    factory.create_guest(salon, display_name="Adam")
    factory.create_guest(salon, display_name=name)

    assert members.list_names(search=search) == [name]


@parametrize_by_spelling
def test_operator_search_matches_another_spelling(api, factory, operator, salon, name, search):
    factory.create_salon(name=name)

    page = api.get(operator, "/operator/salons", params={"search": search}).json()

    assert [item["name"] for item in page["items"]] == [name]


def test_member_search_follows_a_renamed_account(api, members, factory, salon, customer):
    factory.create_member(salon, customer)

    api.patch(customer, "/me", {"displayName": "Lætitia"})

    assert members.list_names(search="laetitia") == ["Lætitia"]


def test_nearby_search_follows_a_renamed_salon(api, salon):
    api.patch(salon.owner, f"/salons/{salon.id}", {"name": "Cœur"})

    assert list_salon_names(api, city="Paris", search="coeur") == ["Cœur"]


def test_member_search_accepts_arabic_indic_digits(members, factory, salon):
    factory.create_guest(salon, display_name="Odile", phone="06 12 34 26 78")

    assert members.list_names(search="٢٦٧٨") == ["Odile"]


def test_spellings_of_a_city_are_one_city(api, factory):
    factory.create_salon(name="A", city="Saint-Étienne")
    factory.create_salon(name="B", city="Saint Etienne")

    assert api.get(None, "/cities").json() == [{"name": "Saint-Étienne", "salonCount": 2}]
    assert list_salon_names(api, city="Saint-Étienne") == ["A", "B"]


def test_phone_pasted_from_a_contacts_app_is_accepted(api, customer):
    response = api.patch(customer, "/me", {"phone": "\u202d+33\u00a06 12\u201134 56 78\u202c"})

    assert response.json()["phone"] == "+33 6 12-34 56 78"


def test_name_is_stored_without_control_characters(api, customer):
    response = api.patch(customer, "/me", {"displayName": "Zo\x00ë\nMorel 👩\u200d🦰"})

    assert response.json()["displayName"] == "Zoë Morel 👩\u200d🦰"


@pytest.mark.parametrize(
    ("display_name", "expected_message"),
    [
        ("\u200b", "Please fill this in."),
        ("a" * 81, "Use at most 80 characters."),
        ("a" * 5000, "Use at most 80 characters."),
        (7, "Please check this value."),
    ],
    ids=["invisible", "long", "very_long", "number"],
)
def test_invalid_name_has_a_readable_field_error(api, customer, display_name, expected_message):
    response = api.patch(customer, "/me", {"displayName": display_name})

    assert response.json()["fieldErrors"] == {"displayName": expected_message}


def test_invalid_email_has_a_readable_field_error(api):
    response = api.post(None, "/auth/code", {"email": "a..b@example.com"})

    assert response.json()["fieldErrors"] == {
        "email": "Enter an email address like name@example.com."
    }
