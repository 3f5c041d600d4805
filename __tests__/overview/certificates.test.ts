import { listCertificates } from '@/cloudflare/certificates';
import { getCertificatePacks } from '@dev/fake-cloudflare/fixtures/certificates';
import { createTestClient, getFakeZone } from '../support/fakeCloudflare';

/** Lists the certificates of a zone that has one active pack, after a pack without optional fields. */
function listWithMinimalPack(status: string) {
  const zone = getFakeZone('kiln.example');
  getCertificatePacks(zone).unshift({
    id: 'minimal',
    type: 'advanced',
    hosts: ['kiln.example'],
    status,
    validity_days: 90,
  });
  return listCertificates(createTestClient(), zone.id);
}

it.each([
  ['pending_validation', 'pending'],
  ['validation_timed_out', 'failed'],
  ['backup_issued', 'standby'],
  ['deleted', 'retired'],
  ['a_future_status', 'unknown'],
])(
  'lists a pack with status %s as %s, after the active one',
  async (status, expectedState) => {
    const certificates = await listWithMinimalPack(status);

    expect(certificates.map(({ state }) => state)).toEqual([
      'active',
      expectedState,
    ]);
  },
);

it('returns the validation errors of a pending certificate', async () => {
  const certificates = await listCertificates(
    createTestClient(),
    getFakeZone('quarry.example').id,
  );

  expect(certificates[1]?.validationErrors).toEqual([
    'SERVFAIL looking up CAA for quarry.example',
  ]);
});
