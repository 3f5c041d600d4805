import { FREE_ENTITLEMENT } from '@/billing/types';
import { createEntitlementStore } from '@/stores/entitlementStore';
import { FakeStorage } from '@dev/fakes/FakeStorage';

it('ignores a check that started before a purchase completed', async () => {
  const store = createEntitlementStore(new FakeStorage());

  const check = store.getState().recheck(async () => FREE_ENTITLEMENT);
  store
    .getState()
    .setEntitlement({ isPro: true, plan: 'lifetime', inTrial: false });
  await check;

  expect(store.getState().entitlement.isPro).toBe(true);
});
