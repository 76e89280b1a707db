import type {TestServer} from '../../../dev/server/testServer';

export function createBatch(timesMs: number[], values = {}) {
  return {
    points: timesMs.map(timeMs => ({
      timeMs,
      status: 'recording',
      lat: 47.5,
      lon: 8.25,
      ...values,
    })),
  };
}

/** Creates a subscriber with a share. */
export async function createShare(server: TestServer, fields = ['position']) {
  const owner = await server.createUser({tier: 'tier1'});
  const {body} = await owner.client
    .post('/live')
    .send({activityId: 'ride-1', fields})
    .expect(200);
  const path = `/live/${body.token}`;
  return {
    ...body,
    owner,
    path,
    postBatch: batch => owner.client.post(`${path}/points`).send(batch),
    patchSettings: settings => owner.client.patch(path).send(settings),
  };
}
