"""The rules of the product. A service runs inside its caller's transaction and never commits."""
