import dayjs from 'dayjs';
import type { Certificate, CertificateState } from '@/cloudflare/certificates';
import {
  checkCertificates,
  summarizeHealth,
} from '@/screens/overview/healthChecks';

function getExpiry(remainingDays: number) {
  return dayjs()
    .add(remainingDays * 24 + 12, 'hour')
    .toISOString();
}

function buildCertificate(overrides: Partial<Certificate> = {}): Certificate {
  return {
    id: 'pack-1',
    type: 'universal',
    state: 'active',
    hosts: ['example.com'],
    expiresOn: getExpiry(61),
    validationErrors: [],
    ...overrides,
  };
}

describe('checkCertificates', () => {
  it.each([
    [14, 'ok', 'Certificate active · expires in 14 days'],
    [13, 'warning', 'Certificate expires in 13 days'],
    [1, 'warning', 'Certificate expires in 1 day'],
    [0, 'warning', 'Certificate expires within a day'],
    [-1, 'danger', 'Certificate expired'],
  ])('rates %i remaining days as %s', (remainingDays, level, text) => {
    const certificate = buildCertificate({
      expiresOn: getExpiry(remainingDays),
    });

    expect(checkCertificates([certificate])).toEqual({ level, text });
  });

  it.each<[CertificateState, string]>([
    ['active', 'ok'],
    ['pending', 'warning'],
    ['failed', 'danger'],
    ['standby', 'danger'],
    ['unknown', 'unknown'],
  ])('rates an undated %s certificate as %s', (state, expectedLevel) => {
    const certificate = buildCertificate({ state, expiresOn: undefined });

    expect(checkCertificates([certificate]).level).toBe(expectedLevel);
  });

  it('reports a zone without certificates', () => {
    expect(checkCertificates([])).toEqual({
      level: 'danger',
      text: 'No active certificate',
    });
  });

  it('names a host whose only certificate has expired', () => {
    const expired = buildCertificate({
      state: 'expired',
      hosts: ['api.dev.example.com'],
    });

    expect(checkCertificates([buildCertificate(), expired]).text).toBe(
      'No active certificate for api.dev.example.com',
    );
  });

  it('ignores an expired certificate whose host a wildcard covers', () => {
    const wildcard = buildCertificate({ hosts: ['*.example.com'] });
    const expired = buildCertificate({
      state: 'expired',
      hosts: ['www.example.com'],
    });

    expect(checkCertificates([wildcard, expired]).level).toBe('ok');
  });

  it('ignores an expiring certificate whose hosts another one covers', () => {
    const expiring = buildCertificate({ expiresOn: getExpiry(3) });

    expect(checkCertificates([expiring, buildCertificate()]).level).toBe('ok');
  });

  it('warns about an expiring certificate that alone covers a host', () => {
    const expiring = buildCertificate({
      hosts: ['*.dev.example.com'],
      expiresOn: getExpiry(3),
    });

    expect(checkCertificates([buildCertificate(), expiring]).level).toBe(
      'warning',
    );
  });
});

describe('summarizeHealth', () => {
  it('counts failed checks and DNS findings together', () => {
    expect(
      summarizeHealth(
        [{ level: 'danger' }, { level: 'warning' }, { level: 'ok' }],
        2,
      ),
    ).toBe('4 to review');
  });

  it('gives no summary while a check is loading', () => {
    expect(summarizeHealth([{ level: 'ok' }, undefined], 0)).toBeUndefined();
  });

  it('does not report an unavailable check as good', () => {
    expect(summarizeHealth([{ level: 'ok' }, { level: 'unknown' }], 0)).toBe(
      'Partly checked',
    );
  });
});
