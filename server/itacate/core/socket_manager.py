from typing import Any

import socketio

_BATCH_EVENT_NAME = "batch"


class _LocalManager(socketio.AsyncManager):  # type: ignore[misc]
    """What each process does with a message that the Redis manager relays to it."""

    async def close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in list(self.get_participants(namespace, room)):
            await self.server.disconnect(socket_id, namespace, ignore_queue=True)

    async def emit(self, event: str, data: Any, namespace: str, **options: Any) -> None:
        if event != _BATCH_EVENT_NAME:
            await super().emit(event, data, namespace, **options)
            return
        for rooms, name, payload in data:
            # Most recipients are offline, and `emit` would encode the payload regardless.
            if any(self.get_participants(namespace, rooms)):
                await super().emit(name, payload, namespace, room=rooms)


class SocketManager(socketio.AsyncRedisManager, _LocalManager):  # type: ignore[misc]
    """A Redis manager whose `close_room` disconnects the room's sockets in every process.

    python-socketio disconnects only by socket ID, which other processes do not know. Its Redis
    manager relays `close_room` and `emit`, then runs the next base class's method in each process.
    """

    async def emit_batch(self, events: list[tuple[list[str], str, dict[str, Any]]]) -> None:
        """Emits each (rooms, name, payload) of `events`, in order, through one Redis message."""
        await self.emit(_BATCH_EVENT_NAME, events, "/")
