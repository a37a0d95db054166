"""Request and response bodies. The app generates its types and validators from these through openapi.json."""
