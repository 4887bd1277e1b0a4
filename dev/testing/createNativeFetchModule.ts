import { SharedObject } from 'expo-modules-core';

import type { Fetch } from '@/services/api/transport';

interface NativeRequestInit {
  method: string;
  headers: [string, string][];
}

/** The native side of Expo's `fetch`, which sends each request to `serverFetch`. */
export function createNativeFetchModule(serverFetch: Fetch) {
  // Expo's response class extends this one and reads its members through `super`.
  class NativeResponse extends SharedObject {
    received = new Response();

    get status(): number {
      return this.received.status;
    }

    get _rawHeaders(): [string, string][] {
      return [...this.received.headers];
    }

    text(): Promise<string> {
      return this.received.text();
    }
  }

  class NativeRequest {
    constructor(private readonly response: NativeResponse) {}

    async start(url: string, { method, headers }: NativeRequestInit, bytes: Uint8Array | null) {
      const body = bytes ? new TextDecoder().decode(bytes) : undefined;
      this.response.received = await serverFetch(url, { method, headers, body });
    }

    cancel(): void {
      // The in-memory server has already answered.
    }
  }

  return { NativeRequest, NativeResponse };
}
