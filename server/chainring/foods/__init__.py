"""The food table, and recognition of foods from text, barcodes and photos."""
