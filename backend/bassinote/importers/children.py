"""Tells apart the children of a file that holds several."""

from collections import Counter, defaultdict

from bassinote.importers.reader import Table
from bassinote.importers.row import Row
from bassinote.importers.text import normalize_keyword, normalize_spacing


def group_rows_by_child(table: Table) -> tuple[dict[str, list[Row]], list[Row]]:
    """Return the rows by child name, and the rows that name no child."""
    rows_by_identity: defaultdict[str, list[Row]] = defaultdict(list)
    for row in table.rows:
        identity = table.source.get_child_id(row) or table.source.get_child_name(row)
        rows_by_identity[normalize_keyword(identity)].append(row)
    unnamed_rows = rows_by_identity.pop("", [])

    names = {
        identity: normalize_spacing(table.source.get_child_name(rows[0])) or identity
        for identity, rows in rows_by_identity.items()
    }
    name_counts = Counter(map(normalize_keyword, names.values()))
    rows_by_name = {}
    for identity, name in names.items():
        is_unique = name_counts[normalize_keyword(name)] == 1
        rows_by_name[name if is_unique else f"{name} ({identity})"] = rows_by_identity[identity]
    return rows_by_name, unnamed_rows
