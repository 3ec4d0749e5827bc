export interface SocketEvents {
    onOpen(): void;
    onText(text: string): void;
    /** Fires once, also for a socket that never opened, but not after `close`. */
    onClose(code: number): void;
}

export interface Socket {
    /** Fails silently. Only an ack shows that the text arrived. */
    send(text: string): void;
    close(): void;
}

export type OpenSocket = (url: string, events: SocketEvents) => Socket;
