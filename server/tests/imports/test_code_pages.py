import pytest

from tests.imports.support import export_columns, import_file, preview_import

NAMES_IN_OTHER_CODE_PAGES = [
    ("Łukasz Testowy", "cp1250"),
    ("Dvořák", "cp1250"),
    ("Тест Проверкин", "cp1251"),
    ("Δοκιμή", "cp1253"),
    ("Şule Işık", "cp1254"),
    ("בדיקה", "cp1255"),
    ("مستخدم", "cp1256"),
    ("Bērziņš", "cp1257"),
    ("試験 花子", "cp932"),
    ("测试", "cp936"),
    ("김하늘", "cp949"),
    ("Zoé Müller", "mac_roman"),
]


@pytest.mark.parametrize(("name", "code_page"), NAMES_IN_OTHER_CODE_PAGES)
async def test_file_is_read_in_the_chosen_code_page(admin, name, code_page):
    await import_file(admin, "lead", f"name\n{name}".encode(code_page), codePage=code_page)

    assert await export_columns(admin, "lead", "Name") == [(name,)]


@pytest.mark.parametrize(
    "name",
    [
        "Peña Muñoz",
        "Größe Ø 12 m² ± 5 µm",
        "São João",
        "Søren Ærø",
        "L’Œuvre « été » 5 €",
        "¾in Nº 5 £3",
    ],
)
async def test_commit_without_a_code_page_reads_windows_1252(admin, name):
    await import_file(admin, "lead", f"name\n{name}".encode("cp1252"))

    assert await export_columns(admin, "lead", "Name") == [(name,)]


async def test_each_code_page_is_offered_with_an_example(admin):
    job = await preview_import(admin, "lead", "name\nТест".encode("cp1251"))

    options = job["codePageQuestion"]["options"]
    assert {"value": "cp1251", "label": "Cyrillic", "example": "Тест"} in options


async def test_preview_asks_for_the_code_page(admin):
    job = await preview_import(admin, "lead", "name\nZoé".encode("cp1252"))

    assert job["blockingMessage"] == "Choose the alphabet that this file is written in."


async def test_columns_are_suggested_again_in_the_chosen_code_page(admin):
    content = "Nom,Société\nZoé,Café Nord".encode("mac_roman")

    await import_file(admin, "lead", content, codePage="mac_roman")

    assert await export_columns(admin, "lead", "Company") == [("Café Nord",)]
