"""Turns a rider's text into a label and slots. Imports neither Flask nor SQLAlchemy."""
