import { createHmac, randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { parseCookie, stringifySetCookie } from 'cookie';
import type { Request, Response } from 'express';
import { type Config, InjectConfig } from '../config/config.js';
import { deriveKey } from '../config/derive-key.js';

const COOKIE_NAME = 'visitor';
const VISITOR_ID_BYTE_LENGTH = 16;
const VISITOR_ID_PATTERN = /^[0-9a-f]{32}$/;

/** Identifies a browser session, so that it counts once. PostgreSQL reads the ID as a uuid. */
@Injectable()
export class VisitorCookie {
  private readonly hashKey: Buffer;
  private readonly isHttps: boolean;

  constructor(@InjectConfig() config: Config) {
    this.hashKey = deriveKey(config, 'visitor-id');
    this.isHttps = config.PUBLIC_URL.startsWith('https:');
  }

  /** Returns the ID in the request's cookie, or a new one, which it sets on `response`. */
  identifyVisitor(request: Request, response: Response): string {
    const cookieId = parseCookie(request.headers.cookie ?? '')[COOKIE_NAME];
    if (cookieId && VISITOR_ID_PATTERN.test(cookieId)) return cookieId;

    const visitorId = this.createVisitorId(request);
    response.setHeader(
      'Set-Cookie',
      stringifySetCookie({
        name: COOKIE_NAME,
        value: visitorId,
        path: '/v',
        httpOnly: true,
        // Browsers accept a cookie in a cross-site iframe only with all three attributes.
        sameSite: this.isHttps ? 'none' : 'lax',
        secure: this.isHttps,
        partitioned: this.isHttps,
      }),
    );
    return visitorId;
  }

  /** A cross-site iframe may never keep the cookie, so there the ID must be reproducible. */
  private createVisitorId(request: Request): string {
    const isCrossSiteFrame = isFrame(request) && request.get('Sec-Fetch-Site') === 'cross-site';
    if (!isCrossSiteFrame) return randomUUID().replaceAll('-', '');
    return createHmac('sha256', this.hashKey)
      .update(JSON.stringify([request.ip, request.get('User-Agent')]))
      .digest()
      .toString('hex', 0, VISITOR_ID_BYTE_LENGTH);
  }
}

export function isFrame(request: Request): boolean {
  return request.get('Sec-Fetch-Dest') === 'iframe';
}
