"""Publishers, textbooks, lessons, cards and the glossary."""
