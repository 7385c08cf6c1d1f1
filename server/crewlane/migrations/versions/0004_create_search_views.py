"""Create the functions, indexes and views of search. See docs/search.md."""

from alembic import op

revision = "0004"
down_revision = "0003"

CONTENT_EXPRESSIONS = {
    "messages": "regexp_replace(body, '<@[0-9a-f-]{36}>', ' ', 'g')",
    "tickets": "CAST(number AS text) || ' ' || title || ' ' || description",
    "meetings": "title || ' ' || location || ' ' || join_words(agenda) || ' ' || notes",
    "customers": "name || ' ' || contact_name || ' ' || coalesce(email, '') || ' ' || phone || ' ' || tax_number",
    "leads": "name || ' ' || company || ' ' || coalesce(email, '') || ' ' || phone || ' ' || notes",
    "deals": "title || ' ' || customer_name",
    "quotations": "number || ' ' || customer_name",
    "invoices": "coalesce(number, '') || ' ' || customer_name",
    "inventory_items": "sku || ' ' || name",
    "file_assets": "name",
}
# A document's name is its file's, so its view reads both tables.
DOCUMENT_TABLES = """
    documents JOIN file_assets
    ON file_assets.workspace_id = documents.workspace_id AND file_assets.id = file_id
"""


def upgrade() -> None:
    # unaccent and array_to_string are only STABLE, and an index needs IMMUTABLE functions.
    op.execute("""
        CREATE FUNCTION normalize_search_text(content text) RETURNS text
        LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
        RETURN lower(unaccent(CAST('unaccent' AS regdictionary), normalize(content, NFKC)))
    """)
    op.execute("""
        CREATE FUNCTION join_words(words varchar[]) RETURNS text
        LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
        RETURN array_to_string(words, ' ')
    """)
    # A token is a run of letters and digits, also without its leading zeros, or any other single
    # character. The ranges are scripts without spaces: Thai to Myanmar, Khmer, and CJK.
    op.execute(r"""
        CREATE FUNCTION build_search_vector(content text) RETURNS tsvector
        LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 1000
        RETURN array_to_tsvector(array_remove(ARRAY(
            SELECT unnest(ARRAY[left(token[1], 64), left(ltrim(token[1], '0'), 64)])
            FROM regexp_matches(
                regexp_replace(
                    normalize_search_text(content),
                    '([_\u0E00-\u109F\u1780-\u17FF\u2E80-\uD7AF\U00020000-\U0003FFFF])', ' \1 ', 'g'
                ),
                '\w+|\S', 'g'
            ) AS token
        ), ''))
    """)
    op.execute("CREATE INDEX ix_search_recent_messages ON messages (workspace_id, created_at, id)")
    for table_name, content in CONTENT_EXPRESSIONS.items():
        op.execute(f"""
            CREATE INDEX ix_search_{table_name} ON {table_name}
            USING gin (workspace_id, build_search_vector({content}))
        """)
        # Row-level security keeps a query off a GIN index. A view reads as its owner, so it can
        # use the index, and applies the workspace condition itself.
        name, tables = (
            ("documents", DOCUMENT_TABLES)
            if table_name == "file_assets"
            else (table_name, table_name)
        )
        op.execute(f"""
            CREATE VIEW searchable_{name} AS
            SELECT {name}.id, {name}.created_at, {content} AS content FROM {tables}
            WHERE {name}.workspace_id = get_current_workspace_id()
        """)
        op.execute(f"GRANT SELECT ON searchable_{name} TO crewlane_workspace")
