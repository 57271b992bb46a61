import { io } from "socket.io-client";

import type { LiveUpdates } from "@/services/liveUpdates";

const MAX_RECONNECTION_DELAY_MS = 30_000;

export const liveUpdates: LiveUpdates = {
  subscribe(apiUrl, syncToken, onChange) {
    // Socket.IO would read a path in the URL as a namespace.
    const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
    const socket = io(origin, {
      path: pathname,
      auth: { token: syncToken },
      transports: ["websocket"],
      forceNew: true,
      reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    });
    let reconnectionTimer: ReturnType<typeof setTimeout> | undefined;

    // Socket.IO reconnects after a network failure, but not after the server refuses or closes the connection.
    function reconnectIfInactive(): void {
      if (socket.active) return;
      clearTimeout(reconnectionTimer);
      reconnectionTimer = setTimeout(() => socket.connect(), MAX_RECONNECTION_DELAY_MS);
    }

    socket.on("changed", () => onChange());
    // The server does not repeat the events that were missed while disconnected.
    socket.on("connect", onChange);
    socket.on("connect_error", reconnectIfInactive);
    socket.on("disconnect", (reason) => {
      // The server disconnects a phone when it is revoked.
      if (reason === "io server disconnect") onChange();
      reconnectIfInactive();
    });

    return () => {
      clearTimeout(reconnectionTimer);
      socket.off().disconnect();
    };
  },
};
