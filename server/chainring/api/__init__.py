"""The building blocks of every domain's routes and schemas."""
