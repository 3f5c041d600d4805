import { FREE_ZONE_LIMIT } from '@/billing/freeTier';
import {
  APP_URL,
  WIDGET_HELP_URL,
  WIDGET_PAYWALL_URL,
} from '@/navigation/deepLinks';
import type { WidgetNotice } from '@/services/widgetHost';

export const NOTICES = {
  signedOut: {
    state: 'sign_in',
    title: 'Sign in',
    message: 'Open Zonelight to add your account.',
    url: APP_URL,
  },
  unconfigured: {
    state: 'unconfigured',
    title: 'Choose a domain',
    message: 'Touch and hold to edit this widget.',
    url: WIDGET_HELP_URL,
  },
  reconfigure: {
    state: 'reconfigure',
    title: 'Reconfigure',
    message: 'This domain is no longer available.',
    url: WIDGET_HELP_URL,
  },
  overLimit: {
    state: 'locked',
    title: 'Unlock with Pro',
    message: 'Free includes one widget.',
    url: WIDGET_PAYWALL_URL,
  },
} satisfies Record<string, WidgetNotice>;

/** A tap on these opens the zone's link, whose screen offers the remedy. */
export const ZONE_NOTICES = {
  lockedCredential: {
    state: 'locked',
    title: 'Unlock with Pro',
    message: 'Free includes one account.',
  },
  lockedZone: {
    state: 'locked',
    title: 'Unlock with Pro',
    message: `Free covers your first ${FREE_ZONE_LIMIT} domains.`,
  },
  rejectedCredential: {
    state: 'sign_in',
    title: 'Sign in again',
    message: 'Tap to reconnect this account.',
  },
  refused: {
    state: 'no_data',
    message: 'This token can’t read analytics.',
  },
  awaitingData: {
    state: 'no_data',
    message: 'Waiting for the first update.',
  },
} satisfies Record<string, Partial<WidgetNotice>>;
