"""One function for each intent, from a `Rider` and a `Request` to a `Reply`."""
