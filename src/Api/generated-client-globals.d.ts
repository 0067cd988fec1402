// The generated client's helpers for server-sent events and Basic authentication name these web
// globals, which React Native's types lack. The API uses neither, so the helpers never run.

type BodyInit = BodyInit_;

interface RequestInit {
  redirect?: 'follow';
}

interface Response {
  readonly body: { pipeThrough(decoder: TextDecoderStream): TextDecoderStream } | null;
}

declare class TextDecoderStream {
  getReader(): {
    read(): Promise<{ done: boolean; value: string }>;
    cancel(): Promise<void>;
    releaseLock(): void;
  };
}

declare function btoa(data: string): string;
