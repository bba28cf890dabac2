import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { HttpResponse } from 'msw';

import { BillingError } from '@/services/account/billing';
import { createUnavailableBilling } from '@/services/account/unavailableBilling';
import { usePendingReceipts } from '@/stores/purchases';

import { passParentCheck, serveRoute } from '../../../../testing/account';
import { apiServer } from '../../../../testing/apiServer';
import { TEST_PURCHASE } from '../../../../testing/fakes/account';
import { createSubscriptionHandlers } from '../../../../testing/handlers/account';
import { pressButton } from '../../../../testing/interactions';
import { renderApp } from '../../../../testing/renderApp';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => undefined) }));

const TRIAL_BUTTON = 'Start 7-day free trial';

function renderPaywall(options = {}) {
  const paywall = { name: 'Paywall', params: { hasPassedParentCheck: true } };
  return renderApp({ routes: [{ name: 'About' }, paywall], ...options });
}

function serveReceipt(status, rejectionReason = null) {
  return serveRoute('post', '/subscription/receipts', () =>
    HttpResponse.json({ id: 'receipt', status, rejectionReason }),
  );
}

beforeEach(() => {
  apiServer.use(...createSubscriptionHandlers('none'));
  openBrowserAsync.mockClear();
});

describe('Paywall', () => {
  test('buys the selected tier on the terms that it shows', async () => {
    const { billing } = await renderPaywall();

    fireEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));
    expect(await screen.findByText('Then ¥25 a month, renewing until you cancel.')).toBeVisible();
    await pressButton(TRIAL_BUTTON);

    expect(await screen.findByText('Privacy policy')).toBeVisible();
    expect(billing.purchase).toHaveBeenCalledWith('myna.monthly');
  });

  test('offers no second trial', async () => {
    apiServer.use(...createSubscriptionHandlers('expired'));
    await renderPaywall();

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeVisible();
  });

  test('one parent check covers the visit', async () => {
    const { billing } = await renderApp({ routes: [{ name: 'Paywall' }] });
    billing.purchase.mockRejectedValue(new BillingError('cancelled'));

    await pressButton('Restore');
    expect(billing.restore).not.toHaveBeenCalled();
    await passParentCheck();
    await screen.findByText('No subscription was found on this store account.');
    await pressButton(TRIAL_BUTTON);

    expect(await screen.findByText('Purchase cancelled. You were not charged.')).toBeVisible();
  });

  test('charges nothing while the server is unreachable', async () => {
    const { billing } = await renderPaywall();
    await screen.findByRole('button', { name: TRIAL_BUTTON });
    serveRoute('get', '/subscription', HttpResponse.error);

    await pressButton(TRIAL_BUTTON);

    expect(await screen.findByText('Offline, try later')).toBeVisible();
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  test('charges nothing after a purchase on another phone', async () => {
    const { billing } = await renderPaywall();
    await screen.findByRole('button', { name: TRIAL_BUTTON });
    apiServer.use(...createSubscriptionHandlers('active'));

    await pressButton(TRIAL_BUTTON);

    expect(await screen.findByText('Privacy policy')).toBeVisible();
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  test('offers no purchase while an earlier one is unconfirmed', async () => {
    serveRoute('post', '/subscription/receipts', HttpResponse.error);
    await renderPaywall({ arrange: () => usePendingReceipts.setState({ receipts: ['earlier'] }) });

    expect(await screen.findByText(/You do not need to pay again/)).toBeVisible();
    expect(screen.queryByRole('button', { name: TRIAL_BUTTON })).toBeNull();
  });

  test('offers no purchase while the store has not answered an earlier one', async () => {
    await renderPaywall({
      routes: [{ name: 'Subscription' }],
      arrange: ({ billing }) => billing.purchase.mockReturnValue(new Promise(() => {})),
    });
    await pressButton('See plans');
    await pressButton(TRIAL_BUTTON);
    await screen.findByText('Waiting for the store');

    await pressButton('Close');

    await screen.findByRole('heading', { name: 'Subscription' });
    expect(screen.getByText('Waiting for the store')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'See plans' })).toBeNull();
  });

  test('explains a receipt that belongs to another account', async () => {
    serveReceipt('rejected', 'used_by_another_account');
    await renderPaywall();

    await pressButton(TRIAL_BUTTON);

    expect(await screen.findByText(/belongs to another Myna account/)).toBeVisible();
    expect(usePendingReceipts.getState().receipts).toEqual([]);
  });

  test('offers a retry, without a second charge, when confirmation times out', async () => {
    serveReceipt('pending');
    const clock = jest.spyOn(Date, 'now');
    serveRoute('get', '/subscription/receipts/:id', () => {
      clock.mockReturnValue(Date.now() + 20_000);
      return HttpResponse.json({ id: 'receipt', status: 'pending', rejectionReason: null });
    });
    const { billing } = await renderPaywall();
    await pressButton(TRIAL_BUTTON);
    await screen.findByText('This is taking longer than usual');
    clock.mockRestore();
    apiServer.use(...createSubscriptionHandlers('none'));

    await pressButton('Try again');

    expect(await screen.findByText('Privacy policy')).toBeVisible();
    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  test('sends a receipt later if it could not be sent at once', async () => {
    serveRoute('post', '/subscription/receipts', HttpResponse.error);
    await renderPaywall();
    await pressButton(TRIAL_BUTTON);
    await screen.findByText(/Your purchase is saved/);
    act(() => onlineManager.setOnline(false));
    apiServer.use(...createSubscriptionHandlers('none'));

    act(() => onlineManager.setOnline(true));

    expect(await screen.findByText('Privacy policy')).toBeVisible();
    await waitFor(() => expect(usePendingReceipts.getState().receipts).toEqual([]));
  });

  test('says that the store is unavailable with production billing', async () => {
    await renderPaywall({ services: { billing: createUnavailableBilling() } });

    expect(await screen.findByText('The store is not available')).toBeVisible();
  });
});

describe('Subscription', () => {
  test.each([
    ['none', 'Unlock Myna'],
    ['trial', 'Free trial'],
    ['active', 'You are subscribed'],
    ['grace', 'Payment problem'],
    ['expired', 'Subscription ended'],
  ])('status %s is shown as %j', async (status, expectedTitle) => {
    apiServer.use(...createSubscriptionHandlers(status));
    await renderApp({ routes: [{ name: 'Subscription' }] });

    expect(await screen.findByText(expectedTitle)).toBeVisible();
  });

  test('a purchase completed while the app was closed is delivered at start', async () => {
    await renderApp({
      routes: [{ name: 'Subscription' }],
      arrange: ({ billing }) => billing.getStatus.mockResolvedValue(TEST_PURCHASE),
    });

    expect(await screen.findByText('Free trial')).toBeVisible();
  });

  test('a payment problem links to the store', async () => {
    apiServer.use(...createSubscriptionHandlers('grace'));
    const { billing } = await renderApp({ routes: [{ name: 'Subscription' }] });

    await pressButton('Update payment');
    await passParentCheck();

    await waitFor(() => expect(openBrowserAsync).toHaveBeenCalledWith(billing.managementUrl));
  });

  test('the link to the store opens only after the parent check', async () => {
    const { billing } = await renderApp({ routes: [{ name: 'Subscription' }] });

    await pressButton(/Manage in the store/);
    expect(openBrowserAsync).not.toHaveBeenCalled();
    await passParentCheck();

    await waitFor(() => expect(openBrowserAsync).toHaveBeenCalledWith(billing.managementUrl));
  });
});
