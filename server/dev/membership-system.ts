import { randomUUID } from 'node:crypto';
import express from 'express';
import { startHttpListener } from '../src/http/listener.js';

/** The stand-in accepts this password with any username and any client credentials. */
export const DEV_PASSWORD = 'lapel-demo';

export const TOKEN_PATH = '/membership-stand-in/token';

type MembershipFailure = 'hang' | 'server_error' | 'invalid_client' | 'html_page';

interface TokenRequest {
  authorization: string | undefined;
  parameters: Record<string, string>;
}

export interface MembershipStandIn {
  tokenUrl: string;
  requests: TokenRequest[];
  /** Makes the next token request fail. */
  injectFailure: (failure: MembershipFailure) => void;
  close: () => Promise<void>;
}

/** Starts an OAuth 2 token endpoint for the password grant on loopback. */
export async function startMembershipStandIn(): Promise<MembershipStandIn> {
  const requests: TokenRequest[] = [];
  const failures: MembershipFailure[] = [];

  const app = express();
  app.post(TOKEN_PATH, express.urlencoded(), (request, response) => {
    const parameters = { ...request.body } as TokenRequest['parameters'];
    requests.push({ authorization: request.get('Authorization'), parameters });
    const failure = failures.shift();
    if (failure !== undefined) {
      sendFailure(response, failure);
    } else if (parameters.grant_type !== 'password') {
      response.status(400).json({ error: 'unsupported_grant_type' });
    } else if (parameters.password !== DEV_PASSWORD) {
      response.status(400).json({ error: 'invalid_grant' });
    } else {
      response.json({ access_token: randomUUID(), token_type: 'Bearer', expires_in: 1800 });
    }
  });

  const listener = await startHttpListener(app, { host: '127.0.0.1', port: 0 });
  return {
    tokenUrl: listener.url + TOKEN_PATH,
    requests,
    injectFailure: failure => failures.push(failure),
    close: () => listener.close(0),
  };
}

function sendFailure(response: express.Response, failure: MembershipFailure): void {
  switch (failure) {
    case 'server_error':
      response.sendStatus(500);
      break;
    case 'invalid_client':
      response.status(401).json({ error: 'invalid_client' });
      break;
    case 'html_page':
      response.send('<h1>Down for maintenance</h1>');
      break;
    case 'hang':
      break;
  }
}
