import { prepareReplaceReview } from '@/modals/replace/prepareReplaceReview';
import { buildRecords } from '@dev/fake-cloudflare/fixtures/records';
import { createLoadedRuntime } from '../support/crossZone';
import { addFault, getFakeZone } from '../support/fakeCloudflare';

const OLD_TARGET = { kind: 'ipv4', value: '198.18.0.1' } as const;
const NEW_VALUE = '198.18.0.2';

async function loadNameWithBothValues() {
  const zone = getFakeZone('umber.example');
  zone.records = buildRecords(zone, [
    { type: 'A', name: 'www', content: OLD_TARGET.value },
    { type: 'A', name: 'www', content: NEW_VALUE },
  ]);
  return { zone, ...(await createLoadedRuntime()) };
}

it('updates instead of deleting when the record with the new value is gone', async () => {
  const { zone, runtime } = await loadNameWithBothValues();
  zone.records = zone.records.filter(record => record.content !== NEW_VALUE);

  const review = await prepareReplaceReview(runtime, OLD_TARGET, NEW_VALUE, []);

  expect(review.changes).toMatchObject([{ kind: 'update' }]);
});

it('deletes nothing in a zone that cannot be read again', async () => {
  const { runtime } = await loadNameWithBothValues();
  addFault({ kind: 'server_error' });

  const review = await prepareReplaceReview(runtime, OLD_TARGET, NEW_VALUE, []);

  expect(review).toMatchObject({
    changes: [],
    omitted: [{ group: 'Not checked', title: 'umber.example' }],
  });
});
