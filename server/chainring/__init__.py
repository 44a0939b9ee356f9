"""The Chainring API and workers. `chainring.app.create_app` builds the application."""
