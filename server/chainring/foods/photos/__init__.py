"""Reads photos. `ocr`, `classifier` and their importers are slow to import, so import them late."""
