import type { APIRequestContext, APIResponse } from '@playwright/test';

import { apiUrl } from './stack';

type RequestOptions = Parameters<APIRequestContext['fetch']>[1];

export interface UploadFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Calls the real API. Every method but `send` returns the JSON body and throws on an error status. */
export class ApiClient {
  constructor(
    private readonly request: APIRequestContext,
    private readonly token?: string,
  ) {}

  /** Returns the response whatever its status. */
  send(
    method: string,
    path: string,
    options: RequestOptions = {},
  ): Promise<APIResponse> {
    const headers: Record<string, string> = { ...options.headers };
    if (this.token) {
      headers.Authorization = `Bearer ${this.token}`;
    }
    return this.request.fetch(apiUrl + path, { ...options, method, headers });
  }

  get(path: string) {
    return this.sendForJson('GET', path);
  }

  post(path: string, data?: unknown) {
    return this.sendForJson('POST', path, { data });
  }

  put(path: string, data?: unknown) {
    return this.sendForJson('PUT', path, { data });
  }

  patch(path: string, data?: unknown) {
    return this.sendForJson('PATCH', path, { data });
  }

  delete(path: string, data?: unknown) {
    return this.sendForJson('DELETE', path, { data });
  }

  upload(path: string, file: UploadFile) {
    return this.sendForJson('POST', path, { multipart: { file } });
  }

  private async sendForJson(
    method: string,
    path: string,
    options?: RequestOptions,
  ) {
    const response = await this.send(method, path, options);
    const body = await response.text();
    if (!response.ok()) {
      throw new Error(
        `${method} ${path} returned ${response.status()}: ${body}`,
      );
    }
    return body ? JSON.parse(body) : undefined;
  }
}
