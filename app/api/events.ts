import { useEffect, useEffectEvent } from 'react';

import { readSessionToken, resolveApiUrl } from './client';

/**
 * Calls `onChange` whenever the server reports a change to `topic`; null subscribes to nothing.
 * A dropped socket is not reopened, so callers also poll.
 */
export function useServerEvent(topic: string | null, onChange: () => void): void {
  const notifyChange = useEffectEvent(onChange);

  useEffect(() => {
    if (topic === null) return;
    const socket = new WebSocket(resolveApiUrl('/events').replace(/^http/, 'ws'));
    socket.onmessage = () => notifyChange();
    socket.onopen = async () => {
      const token = await readSessionToken();
      if (socket.readyState !== WebSocket.OPEN) return;
      socket.send(JSON.stringify({ token }));
      socket.send(JSON.stringify({ subscribe: topic }));
    };
    return () => socket.close();
  }, [topic]);
}
