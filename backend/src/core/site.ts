import type { Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { Injectable } from '@nestjs/common';
import { HttpAdapterHost, type AbstractHttpAdapter } from '@nestjs/core';
import { InjectSettings, type Settings } from './settings.ts';

/** Where this server is found. Never taken from a request, whose Host header anyone can write. */
@Injectable()
export class Site {
  constructor(
    @InjectSettings() private readonly settings: Settings,
    private readonly host: HttpAdapterHost<AbstractHttpAdapter<Server>>,
  ) {}

  /** The address that reaches the server from its own machine. */
  localUrl(): string {
    const { address, port } = this.host.httpAdapter.getHttpServer().address() as AddressInfo;
    if (address === '0.0.0.0' || address === '::') return `http://localhost:${port}`;
    return `http://${isIPv6(address) ? `[${address}]` : address}:${port}`;
  }

  /** A link to a page of the web app, for a mail. */
  link(path: string, query: Record<string, string> = {}): string {
    const url = new URL(path, this.settings.PUBLIC_URL ?? this.localUrl());
    url.search = new URLSearchParams(query).toString();
    return url.href;
  }
}
