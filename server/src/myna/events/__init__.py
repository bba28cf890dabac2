from myna.events.publishing import publish_event

__all__ = ["publish_event"]
