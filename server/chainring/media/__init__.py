"""A user's files: uploaded photos and cards, and clips and exports that the server makes."""
