"""Imports a textbook from an XLSX or CSV file with one card a row."""
