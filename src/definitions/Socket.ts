export interface SocketEvents {
    onOpen(): void;
    onText(text: string): void;
    /** Fires once, also for a socket that never opened, but not after `close`. */
    onClose(code: number): void;
}

export interface Socket {
    /** Gives no sign when the text is lost: only an ack shows that it arrived. */
    send(text: string): void;
    close(): void;
}

export type OpenSocket = (url: string, events: SocketEvents) => Socket;
