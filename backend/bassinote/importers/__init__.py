"""Turns a tracker's CSV export into diary entries. Pure: no database and no HTTP."""
