"""The failure type that every extractor raises."""


class ExtractionError(Exception):
    """The input yields no draft and a retry would not help. The app shows user_message verbatim."""

    def __init__(self, user_message: str) -> None:
        super().__init__(user_message)
        self.user_message = user_message
