class SpreadsheetError(ValueError):
    """The spreadsheet cannot be imported. Each line of the message names one cause."""
