import type { SecurityInsight } from '@/cloudflare/insights';
import { formatIdentifier } from '@/lib/formatIdentifier';

export type InsightCategory =
  | 'dangling_record'
  | 'unproxied_record'
  | 'email'
  | 'encryption'
  | 'bots'
  | 'disclosure'
  | 'other';

type InsightDescription = {
  category: InsightCategory;
  title: string;
  risk?: string;
  advice: string;
};

const DANGLING_RECORD: InsightDescription = {
  category: 'dangling_record',
  title: 'Record points to a dead host',
  risk: 'Nothing answers where this record points. Whoever takes over that host can publish content under your name.',
  advice: 'Delete the record, or point it at a server that you control.',
};

const UNPROXIED_RECORD: InsightDescription = {
  category: 'unproxied_record',
  title: 'Server address is exposed',
  risk: 'This record is not proxied, so anyone can look up your server and reach it without passing the firewall.',
  advice:
    'Turn on the proxy for this record. If it carries mail, a VPN or other traffic that can’t be proxied, dismiss this issue.',
};

const NO_HTTPS_REDIRECT: InsightDescription = {
  category: 'encryption',
  title: 'HTTP isn’t sent to HTTPS',
  risk: 'Visitors who follow an http:// link stay on a connection that others can read and change.',
  advice: 'Turn on Always Use HTTPS under SSL/TLS › Edge Certificates.',
};

const CLASS_DESCRIPTIONS: Record<string, InsightDescription> = {
  a_record_dangling: DANGLING_RECORD,
  aaaa_record_dangling: DANGLING_RECORD,
  cname_record_dangling: DANGLING_RECORD,
  a_record_not_proxied: UNPROXIED_RECORD,
  aaaa_record_not_proxied: UNPROXIED_RECORD,
  cname_record_not_proxied: UNPROXIED_RECORD,
  always_https_not_enabled: NO_HTTPS_REDIRECT,
  always_use_https_not_enabled: NO_HTTPS_REDIRECT,
  dmarc: {
    category: 'email',
    title: 'No valid DMARC record',
    risk: 'Mail servers have no instruction to reject messages that only pretend to come from this domain.',
    advice:
      'Publish one TXT record named _dmarc. Start with “v=DMARC1; p=none”, and tighten it once your own mail passes.',
  },
  spf: {
    category: 'email',
    title: 'No valid SPF record',
    risk: 'Mail servers can’t tell which senders may use this domain.',
    advice:
      'Publish one TXT record that starts with “v=spf1” and lists every service that sends your mail.',
  },
  hsts_not_enabled: {
    category: 'encryption',
    title: 'HSTS is off',
    risk: 'Browsers may try an unencrypted connection first, which a hostile network can intercept.',
    advice:
      'Once every page works over HTTPS, turn on HSTS under SSL/TLS › Edge Certificates.',
  },
  tls_not_enabled: {
    category: 'encryption',
    title: 'Traffic isn’t encrypted',
    risk: 'Passwords and other data sent to this host can be read on the way.',
    advice:
      'Install a certificate on your server, then set the SSL mode to Full (strict).',
  },
  tls_version_old: {
    category: 'encryption',
    title: 'Outdated TLS is allowed',
    risk: 'TLS 1.0 and 1.1 have known weaknesses.',
    advice:
      'Set the minimum TLS version to 1.2 under SSL/TLS › Edge Certificates.',
  },
  manage_bot_fight_mode: {
    category: 'bots',
    title: 'Bot Fight Mode is off',
    risk: 'Known bots reach your site without a challenge.',
    advice:
      'Turn on Bot Fight Mode under Security › Settings, unless apps or scripts need to call this site.',
  },
  no_block_ai_bots: {
    category: 'bots',
    title: 'AI crawlers aren’t blocked',
    risk: 'Crawlers can collect your content to train AI models.',
    advice:
      'Turn on Block AI bots under Security › Settings. If they are welcome, dismiss this issue.',
  },
  no_challenge_ai_bots: {
    category: 'bots',
    title: 'AI crawlers aren’t challenged',
    risk: 'Crawlers that ignore robots.txt can still collect your content.',
    advice: 'Review the AI crawler controls under Security › Settings.',
  },
  security_txt_not_enabled: {
    category: 'disclosure',
    title: 'No security.txt file',
    risk: 'People who find a vulnerability have no published way to tell you.',
    advice: 'Add a contact address under Security › Settings › Security.txt.',
  },
  waf_not_enabled: {
    category: 'other',
    title: 'Managed firewall rules are off',
    risk: 'Requests that exploit well-known vulnerabilities reach your server.',
    advice: 'Turn on the Cloudflare managed ruleset under Security › Settings.',
  },
  mfa_not_enabled: {
    category: 'other',
    title: 'Two-factor sign-in is off',
    risk: 'A stolen password is enough to take over this Cloudflare account.',
    advice: 'Have this member turn on two-factor authentication.',
  },
};

/** Cloudflare sends no title, so the text follows from `issueClass`. */
export function describeInsight({
  issueClass,
  issueType,
  resolveText,
}: Pick<
  SecurityInsight,
  'issueClass' | 'issueType' | 'resolveText'
>): InsightDescription {
  return (
    CLASS_DESCRIPTIONS[issueClass] ?? {
      category: 'other',
      title: formatIdentifier(issueClass || issueType) || 'Security issue',
      advice:
        resolveText ||
        'Review this issue in the Security section of the Cloudflare dashboard.',
    }
  );
}
