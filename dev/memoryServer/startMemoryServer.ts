import express, { type ErrorRequestHandler, type Request, type RequestHandler } from 'express';
import { middleware as createValidator } from 'express-openapi-validator';
import type { OpenApiRequest } from 'express-openapi-validator/dist/framework/types';
import { once } from 'node:events';
import type { Server } from 'node:http';
import { WebSocketServer } from 'ws';
import { ApiError } from '../../src/services/api/ApiError';
import type { Schemas } from '../../src/services/api/types';
import { TEST_LOGINS } from '../seed/testLogins';
import type { Inbox } from '../services/Inbox';
import { LOOPBACK_ADDRESS } from '../services/ports';
import type { Service } from '../services/processes';
import { createError, type Context } from './handler';
import { handlers } from './handlers';
import { loadContract } from './loadContract';
import { State, type Member } from './state';

type UntypedHandlers = Record<string, ((context: Context, request: object) => unknown) | undefined>;

function createContext(state: State, request: Request): Context {
  const token = request.get('Authorization')?.replace('Bearer ', '') ?? '';
  return {
    state,
    origin: `http://${LOOPBACK_ADDRESS}:${request.socket.localPort}`,
    token,
    stationKey: request.get('X-Station-Key') ?? '',
    get member() {
      const member = state.membersByToken.get(token);
      if (!member) {
        throw createError(401, 'token_invalid', 'the bearer token is unknown');
      }
      return member;
    },
  };
}

function createDispatcher(state: State): RequestHandler {
  return (request, response) => {
    const { schema, pathParams } = (request as OpenApiRequest).openapi!;
    const { operationId = '', responses } = schema;
    const handler = (handlers as UntypedHandlers)[operationId];
    if (!handler) {
      throw createError(
        503,
        'service_unavailable',
        `operation ${operationId} needs the real server`,
      );
    }
    const context = createContext(state, request);
    if (request.path.startsWith('/operator/') && context.member.user.role !== 'operator') {
      throw createError(403, 'operator_required', 'role must be operator');
    }
    const body = handler(context, { path: pathParams, query: request.query, body: request.body });
    const [successStatus] = Object.keys(responses ?? {});
    response.status(Number(successStatus)).json(body);
  };
}

const CODES_BY_VALIDATOR_STATUS: Record<number, Schemas['ErrorCode']> = {
  400: 'request_invalid',
  404: 'not_found',
  413: 'request_too_large',
};

const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  const code = error instanceof ApiError ? error.code : CODES_BY_VALIDATOR_STATUS[error.status];
  response
    .status(code ? error.status : 500)
    .json({ code: code ?? 'internal_error', message: error.message });
};

function streamEvents(server: Server, state: State): WebSocketServer {
  return new WebSocketServer({ server, path: '/events' }).on('connection', socket => {
    let token = '';
    const sendEvent = (member: Member, event: Schemas['Event']) => {
      if (state.membersByToken.get(token) === member) {
        socket.send(JSON.stringify(event));
      }
    };
    state.events.on('event', sendEvent);
    socket.on('close', () => state.events.off('event', sendEvent));
    socket.once('message', message => {
      token = (JSON.parse(String(message)) as Schemas['EventSubscription']).token;
    });
  });
}

/** Serves the API from memory. A response that violates the OpenAPI file becomes a 500. */
export async function startMemoryServer(inbox: Inbox, port: number): Promise<Service> {
  const state = new State(inbox, TEST_LOGINS.operator.email);
  const server = express()
    .use(express.json({ limit: '2mb' }))
    .use(
      createValidator({
        apiSpec: loadContract(),
        validateResponses: true,
        validateSecurity: false,
        fileUploader: false,
      }),
    )
    .use(createDispatcher(state))
    .use(sendError)
    .listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const webSocketServer = streamEvents(server, state);

  return {
    async stop() {
      webSocketServer.clients.forEach(socket => socket.terminate());
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
