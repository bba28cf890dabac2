from kombu.message import Message

from myna.worker import BULK_QUEUE, INTERACTIVE_QUEUE, celery_app

ALL_QUEUES = (INTERACTIVE_QUEUE, BULK_QUEUE)


class TaskQueue:
    """Consumes the real Redis queues in the test's own process, in place of a worker."""

    def __init__(self) -> None:
        celery_app.loader.import_default_modules()

    def run_tasks(self, *queue_names: str) -> list[str]:
        """Run tasks, including those they enqueue, until the queues are empty, and return their names.

        `queue_names` defaults to all queues. A task's exception propagates.
        """
        task_names = []
        while message := self._pop_message(queue_names or ALL_QUEUES):
            task_name = message.headers["task"]
            args, kwargs, _ = message.decode()
            celery_app.tasks[task_name].apply(args, kwargs, throw=True)
            task_names.append(task_name)
        return task_names

    def discard_tasks(self, *queue_names: str) -> list[str]:
        """Remove tasks without running them, as a Redis outage would, and return their names."""
        task_names = []
        while message := self._pop_message(queue_names or ALL_QUEUES):
            task_names.append(message.headers["task"])
        return task_names

    def _pop_message(self, queue_names: tuple[str, ...]) -> Message | None:
        with celery_app.connection_for_read() as connection:
            for queue_name in queue_names:
                message: Message | None = connection.default_channel.basic_get(queue_name, no_ack=True)
                if message is not None:
                    return message
        return None
