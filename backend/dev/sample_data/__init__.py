"""The sample family of the development server."""
