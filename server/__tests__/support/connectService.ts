import type {TestServer, TestUser} from '../../../dev/server/testServer';

/** Answers the local fitness service's consent page, and returns the query of its callback. */
export async function requestConsent(
  {standIns}: TestServer,
  {client}: TestUser,
  decision: 'allow' | 'deny' = 'allow',
) {
  const {authorizationServer} = standIns.fitnessService;
  const {body} = await client.post('/services/trailbook/authorizations');
  return authorizationServer.submitConsent(body.url, decision).search;
}

export async function connectService(server: TestServer, user: TestUser) {
  await user.client
    .post('/services/connections')
    .send({callbackQuery: await requestConsent(server, user)})
    .expect(200);
}
