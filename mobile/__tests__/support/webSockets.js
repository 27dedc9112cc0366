import WebSocket from 'ws';

/** Never opens. Without change events and the prefetch that they start, a screen changes only when its test acts. */
export const createIdleWebSocket = () => ({close() {}});

export const createLiveWebSocket = url => new WebSocket(url);
