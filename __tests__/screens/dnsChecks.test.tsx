import { screen } from '@testing-library/react-native';
import { buildRecords } from '@dev/fake-cloudflare/fixtures/records';
import {
  getFakeRecord,
  getFakeZone,
  getRequests,
} from '../support/fakeCloudflare';
import { pressButton, renderApp, renderZone } from '../support/renderApp';

const ZONE_NAME = 'atlas-docs.example';
const MISSING_TARGET = /^Missing CNAME target/;

function addAliases(targetNames: string[]) {
  const zone = getFakeZone(ZONE_NAME);
  zone.records.push(
    ...buildRecords(
      zone,
      targetNames.map((content, index) => ({
        type: 'CNAME',
        name: `alias-${index}`,
        content,
      })),
    ),
  );
}

function renderChecksScreen({ isPro = true } = {}) {
  return renderApp({
    url: `/zones/${getFakeZone(ZONE_NAME).id}/dns-checks`,
    isPro,
  });
}

it('applies the suggested DMARC record, which resolves the finding', async () => {
  await renderZone('northwind.example', 'overview');

  await pressButton(/^No DMARC record/);
  await pressButton('Review fix');
  await pressButton('Apply 1 change');

  await screen.findByText('Fixed “No DMARC record”');
  expect(
    getFakeRecord('northwind.example', 'TXT', '_dmarc.northwind.example')
      .content,
  ).toBe('"v=DMARC1; p=none"');
  expect(screen.queryByRole('button', { name: /^No DMARC record/ })).toBeNull();
});

it('opens the editor for the record of a finding', async () => {
  addAliases([`gone.${ZONE_NAME}`]);
  await renderChecksScreen();

  await pressButton(MISSING_TARGET);
  await pressButton('Open CNAME record alias-0');

  expect(await screen.findByLabelText('Target')).toHaveDisplayValue(
    `gone.${ZONE_NAME}`,
  );
});

it('shows three of 200 findings in Overview, with a link to all', async () => {
  addAliases(Array.from({ length: 200 }, () => `gone.${ZONE_NAME}`));

  await renderZone(ZONE_NAME, 'overview');

  await screen.findByRole('button', { name: 'See all 200 DNS issues' });
  expect(screen.getAllByRole('button', { name: MISSING_TARGET })).toHaveLength(
    3,
  );
});

it('reads only the other zone that a record points into', async () => {
  addAliases(['gone.kiln.example']);

  await renderChecksScreen();

  await screen.findByRole('button', { name: MISSING_TARGET });
  expect(getRequests('/dns_records')).toHaveLength(2);
});

it.each([
  ['pending', 'gone.harbor.example', true],
  ['locked', 'gone.kiln.example', false],
])(
  'does not follow a target into a %s zone',
  async (_status, targetName, isPro) => {
    addAliases([targetName, 'gone.bluefern.example']);

    await renderChecksScreen({ isPro });

    expect(
      await screen.findAllByRole('button', { name: MISSING_TARGET }),
    ).toHaveLength(1);
    expect(getRequests('/dns_records')).toHaveLength(2);
  },
);
