"""Conversion of links, text, images and speech to recipe drafts. This package has no database access."""
