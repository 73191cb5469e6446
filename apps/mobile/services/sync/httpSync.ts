import {
  ApiError,
  byId,
  type CallReply,
  type Endpoint,
  endpoints,
  errorReplySchema,
  itemOf,
} from "@rollaway/contracts";
import { type SendOptions, type SyncService, Unreachable } from "./syncService";

const DEFAULT_TIMEOUT_MS = 20_000;

interface Input {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

function present(values: Record<string, unknown>): [string, string][] {
  return Object.entries(values).flatMap(([name, value]) => (value === undefined ? [] : [[name, String(value)]]));
}

function addressOf({ path }: Endpoint, { params = {}, query = {} }: Input): string {
  const search = new URLSearchParams(present(query)).toString();
  return (
    path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name]))) + (search && `?${search}`)
  );
}

function requestOf(endpoint: Endpoint, input: Input, options: SendOptions): RequestInit {
  const json = input.body === undefined ? undefined : JSON.stringify(input.body);
  return {
    method: endpoint.method,
    body: options.bytes ?? json,
    headers: present({
      "Content-Type": options.bytes ? "application/octet-stream" : json && "application/json",
      Authorization: options.accessToken && `Bearer ${options.accessToken}`,
      "X-Member-Id": options.memberId,
      "Idempotency-Key": options.idempotencyKey,
      ...options.headers,
    }),
  };
}

/** All that the repeat of a write says, when what the write made has been deleted since. */
const goneSchema = itemOf(byId.partial().strict());

// Replies are checked against their schemas, so a captive portal's page is never taken for the API's word.
async function readReply({ reply }: Endpoint, response: Response, mayBeRepeat: boolean): Promise<unknown> {
  if (!response.ok) {
    const { code, error, issues } = errorReplySchema.parse(await response.json());
    throw new ApiError(code, error, issues);
  }
  if (typeof reply === "string") return response;
  const json: unknown = await response.json();
  return mayBeRepeat && goneSchema.safeParse(json).success ? json : reply.parse(json);
}

export function createHttpSync(apiUrl: string, fetchFrom: typeof fetch = fetch): SyncService {
  return {
    async send(name, input, options = {}) {
      const endpoint: Endpoint = endpoints[name];
      const controller = new AbortController();
      const abort = (): void => controller.abort();
      const timer = setTimeout(abort, options.timeoutMs ?? DEFAULT_TIMEOUT_MS);
      options.signal?.addEventListener("abort", abort);
      if (options.signal?.aborted) abort();
      try {
        const request = { ...requestOf(endpoint, input as Input, options), signal: controller.signal };
        const response = await fetchFrom(apiUrl + addressOf(endpoint, input as Input), request);
        return (await readReply(endpoint, response, options.idempotencyKey !== undefined)) as CallReply<typeof name>;
      } catch (error) {
        throw error instanceof ApiError ? error : new Unreachable();
      } finally {
        clearTimeout(timer);
        options.signal?.removeEventListener("abort", abort);
      }
    },
  };
}
