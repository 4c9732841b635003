import { DEVICE_KEY_HEADER } from '@pumpside/domain/api/auth';
import type { TestServer } from './startServer';

/** Calls the server with a token and a device key, either of which may be missing. Each call resolves with `{ status, body, headers }`. */
export function clientOf(server: Pick<TestServer, 'app'>, { token, deviceKey }: { token?: string; deviceKey?: string } = {}) {
  const credentials = { ...(token && { authorization: `Bearer ${token}` }), ...(deviceKey && { [DEVICE_KEY_HEADER]: deviceKey }) };
  const send = async (method, url: string, payload?, extraHeaders = {}) => {
    const reply = await server.app.inject({ method, url, payload, headers: { ...credentials, ...extraHeaders } });
    const isJson = String(reply.headers['content-type']).includes('json') && !reply.headers['content-encoding'];
    return { status: reply.statusCode, body: isJson ? reply.json() : reply.body, headers: reply.headers };
  };
  return {
    token,
    deviceKey,
    credentials,
    send,
    get: (url: string) => send('GET', url),
    post: (url: string, body?) => send('POST', url, body),
    put: (url: string, body?) => send('PUT', url, body),
    delete: (url: string) => send('DELETE', url),
  };
}
