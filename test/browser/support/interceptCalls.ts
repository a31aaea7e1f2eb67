/** Delays or fails the page's port calls, to keep a transient state on screen. */

import type { Page, Route } from '@playwright/test';
import * as devalue from 'devalue';

import type { RoutedCall } from '../../adapters/createRemoteServices';

type CallPredicate = (call: RoutedCall) => boolean;

/** Returns a predicate for the calls whose SQL or path matches `pattern`. */
export function matchCalls(pattern: RegExp): CallPredicate {
  return ({ args: [subject] }) => typeof subject === 'string' && pattern.test(subject);
}

/** Holds the matching calls until the returned function is called. */
export async function holdCalls(page: Page, predicate: CallPredicate): Promise<() => void> {
  let releaseCalls: () => void = () => undefined;
  const released = new Promise<void>((resolve) => {
    releaseCalls = resolve;
  });
  await interceptCalls(page, predicate, (route) => released.then(() => route.fallback()));
  return releaseCalls;
}

/** Rejects the matching calls with `error`, one of the ports' typed errors. */
export function failCalls(
  page: Page,
  predicate: CallPredicate,
  { name, message, code }: Error & { readonly code: string },
): Promise<void> {
  return interceptCalls(page, predicate, (route) =>
    route.fulfill({ body: devalue.stringify({ error: { name, message, code } }) }),
  );
}

async function interceptCalls(
  page: Page,
  predicate: CallPredicate,
  handleRoute: (route: Route) => Promise<void>,
): Promise<void> {
  await page.route(
    (url) => url.hostname === '127.0.0.1',
    (route) => {
      const call = devalue.parse(route.request().postData() ?? '') as RoutedCall;
      return predicate(call) ? handleRoute(route) : route.fallback();
    },
  );
}
