"""Parses a meal's description. The stages are tokens, mentions, dishes, context and amounts."""
