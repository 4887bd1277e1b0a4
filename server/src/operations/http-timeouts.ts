import type { Server } from 'node:http';
import { type BeforeApplicationShutdown, Injectable, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';

// Node's default of 5 minutes would end a 200 MB upload on a slow connection.
const REQUEST_TIMEOUT_MS = 60 * 60_000;
const IDLE_SOCKET_TIMEOUT_MS = 2 * 60_000;
// Above the 60 s that load balancers commonly keep an idle connection, so that they close it first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

@Injectable()
export class HttpTimeouts implements OnModuleInit, BeforeApplicationShutdown {
  constructor(private readonly adapterHost: HttpAdapterHost) {}

  onModuleInit(): void {
    const server = this.getServer();
    server.requestTimeout = REQUEST_TIMEOUT_MS;
    server.timeout = IDLE_SOCKET_TIMEOUT_MS;
    server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  }

  /** A connection whose request finishes during shutdown would otherwise delay the exit. */
  beforeApplicationShutdown(): void {
    this.getServer().keepAliveTimeout = 1;
  }

  private getServer(): Server {
    return this.adapterHost.httpAdapter.getHttpServer();
  }
}
