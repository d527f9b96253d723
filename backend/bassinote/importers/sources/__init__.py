"""One module a file format."""

from bassinote.importers.sources import baby_buddy, baby_connect, huckleberry, nara, own_export

SOURCES = (
    own_export.SOURCE,
    huckleberry.SOURCE,
    nara.SOURCE,
    baby_connect.SOURCE,
    *baby_buddy.SOURCES,
)
