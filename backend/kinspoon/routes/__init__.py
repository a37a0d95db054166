"""HTTP routes. Each opens a transaction and calls a service; the transaction commits before the response is sent."""
