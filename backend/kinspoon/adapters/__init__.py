"""Interfaces to everything outside the database, each with its production implementation."""
