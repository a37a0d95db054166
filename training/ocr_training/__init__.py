"""Training of the text line detector, the line recognizer and the character language model."""
