"""Background work. A job claims its row in one transaction, works outside any, and stores its result in another."""
