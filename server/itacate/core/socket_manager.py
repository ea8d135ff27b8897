import socketio


class _DisconnectingManager(socketio.AsyncManager):  # type: ignore[misc]
    async def close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in list(self.get_participants(namespace, room)):
            await self.server.disconnect(socket_id, namespace, ignore_queue=True)


class SocketManager(socketio.AsyncRedisManager, _DisconnectingManager):  # type: ignore[misc]
    """A Redis manager whose `close_room` disconnects the room's sockets in every process.

    python-socketio disconnects only by socket ID, which other processes do not know. Its Redis
    manager relays `close_room` and then runs the next base class's method in each process.
    """
