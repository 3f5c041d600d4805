import { getActionStyle, getSourceLabel } from '@/modals/security/eventLabels';
import { describeInsight } from '@/modals/security/insightDescriptions';

it.each([
  ['js_challenge', 'JS challenge'],
  ['managed_challenge_non_interactive_solved', 'Challenge solved'],
  ['jschallenge_failed', 'Challenge failed'],
  ['force_connection_close', 'Force connection close'],
  ['', 'Unknown'],
])('labels the action %j as %s', (action, expected) => {
  expect(getActionStyle(action).label).toBe(expected);
});

it.each([
  ['firewallManaged', 'Managed rules'],
  ['firewallmanaged', 'Managed rules'],
  ['sanityCheck', 'Sanity check'],
])('labels the source %s as %s', (source, expected) => {
  expect(getSourceLabel(source)).toBe(expected);
});

it.each([
  ['tls_version_old', '', 'Outdated TLS is allowed'],
  ['exposed_admin_panel', 'weak_authentication', 'Exposed admin panel'],
  ['', 'weak_authentication', 'Weak authentication'],
  ['', '', 'Security issue'],
])(
  'titles the class %j of type %j as %s',
  (issueClass, issueType, expected) => {
    expect(
      describeInsight({ issueClass, issueType, resolveText: '' }).title,
    ).toBe(expected);
  },
);

it('uses resolveText as the advice for an unknown class', () => {
  const { advice } = describeInsight({
    issueClass: 'exposed_admin_panel',
    issueType: '',
    resolveText: 'Put the panel behind Access.',
  });

  expect(advice).toBe('Put the panel behind Access.');
});
