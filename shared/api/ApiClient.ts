import { apiErrorSchema, DEVICE_KEY_HEADER } from '@pumpside/domain/api/auth';
import type { AxiosInstance, AxiosResponse } from 'axios';
import EventEmitter from 'eventemitter3';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Clock } from '@/shared/platform/Clock';
import { ApiError, ServerUnreachable } from './errors';

/** A silent server counts as offline this soon, although its request waits longer. */
const SILENCE_MS = 3500;
const TIMEOUT_MS = 15_000;

export interface Access {
  serverUrl: string | null;
  token: string | null;
  deviceKey: string | null;
}

export interface ApiRequest<Reply> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  /** What a success looks like. Anything else is taken for a captive portal. */
  reply: z.ZodType<Reply>;
  body?: unknown;
  query?: object;
  headers?: Record<string, string>;
  timeoutMs?: number;
  /** The server is expected to work on this for a while, so its silence says nothing about the connection. */
  slow?: boolean;
}

export class ApiClient {
  readonly access = createStore<Access>(() => ({ serverUrl: null, token: null, deviceKey: null }));
  /** Decided by the API's own answers. */
  readonly connection = createStore(() => ({ online: true }));
  readonly events = new EventEmitter<{ unauthorized: []; deviceRevoked: [] }>();
  private answers = 0;

  constructor(
    private readonly http: AxiosInstance,
    private readonly clock: Clock
  ) {}

  /** For a request that a cashier waits on and that has an offline rule to fall back to. */
  get counterTimeoutMs(): number {
    return this.connection.getState().online ? 3000 : 1000;
  }

  /** Rejects with `ApiError` or `ServerUnreachable`. `access` overrides the stored one, as signing in needs. */
  async request<Reply>(request: ApiRequest<Reply>, access: Access = this.access.getState()): Promise<Reply> {
    const response = await this.send(request, access);
    if (response && response.status < 300) {
      const reply = request.reply.safeParse(response.data);
      if (reply.success) {
        this.setOnline(true);
        return reply.data;
      }
    } else if (response && response.status < 500) {
      const body = apiErrorSchema.safeParse(response.data);
      if (body.success) throw this.refused(new ApiError(response.status, body.data), access);
    }
    this.setOnline(false);
    throw new ServerUnreachable();
  }

  private async send(request: ApiRequest<unknown>, { serverUrl, token, deviceKey }: Access): Promise<AxiosResponse<unknown> | null> {
    if (serverUrl === null) return null;
    const answersBefore = this.answers;
    const heard = this.clock.after(SILENCE_MS, () => {
      if (!request.slow && this.answers === answersBefore) this.setOnline(false);
    });
    return this.http
      .request<unknown>({
        baseURL: serverUrl,
        url: request.path,
        method: request.method,
        data: request.body,
        params: request.query,
        headers: {
          ...request.headers,
          ...(token && { authorization: `Bearer ${token}` }),
          ...(deviceKey && { [DEVICE_KEY_HEADER]: deviceKey }),
        },
        timeout: request.timeoutMs ?? TIMEOUT_MS,
        validateStatus: null,
        onDownloadProgress: heard,
      })
      .catch(() => null)
      .finally(heard);
  }

  private refused(error: ApiError, sent: Access): ApiError {
    this.setOnline(true);
    // A late answer about old credentials must not end the sign-in that has replaced them.
    const { token, deviceKey } = this.access.getState();
    if (error.status === 401 && token !== null && sent.token === token) this.events.emit('unauthorized');
    if (error.body.code === 'deviceRevoked' && sent.deviceKey === deviceKey) this.events.emit('deviceRevoked');
    return error;
  }

  private setOnline(online: boolean): void {
    if (online) this.answers += 1;
    if (this.connection.getState().online !== online) this.connection.setState({ online });
  }
}
