import { screen } from '@testing-library/react-native';

import type { ProductRecord } from '@/domain/products/product';

import { createProductRecord } from '../createProduct';
import { FakeStorage } from '../FakeStorage';
import {
  advanceTime,
  openTab,
  pressControl,
  relaunchApp,
  renderApp,
  setAppState,
  typeText,
} from '../renderApp';

const PRO_STATUS = 'Everything is unlocked';

function createProducts(productCount: number): ProductRecord[] {
  return Array.from({ length: productCount }, (_, index) =>
    createProductRecord({ name: `Serum ${index + 1}` }),
  );
}

function getProductRows() {
  return screen.getAllByRole('button', { name: /^Serum \d/ });
}

function queryUpgradeSheet() {
  return screen.queryByRole('heading', { name: 'Dewlayer Pro' });
}

async function buyPro(): Promise<void> {
  await pressControl(/^Buy/);
  await pressControl('Continue');
}

async function renderRefundedApp(productCount: number): Promise<void> {
  const { billing } = await renderApp({ isPro: true, products: createProducts(productCount) });
  billing.refundPurchase();
  await advanceTime(0);
}

describe('the free limit', () => {
  it('check 1: opens the Upgrade sheet in place of a fourth product', async () => {
    await renderApp();
    await openTab('Products');
    for (const name of ['Serum 1', 'Serum 2', 'Serum 3']) {
      await pressControl('Add');
      await typeText('Name', name);
      await pressControl('Save');
    }

    await pressControl('Add');

    expect(queryUpgradeSheet()).toBeOnTheScreen();
    await pressControl('Close');
    expect(screen.queryByLabelText('Name')).toBeNull();
    expect(getProductRows()).toHaveLength(3);
  });

  it('has room again after a product is deleted', async () => {
    await renderApp({ products: createProducts(3) });
    await openTab('Products');
    await pressControl(/^Serum 1/);
    await pressControl('Delete product');
    await pressControl('Delete');

    await pressControl('Add');

    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });

  it('applies at Save when Pro is refunded while the form is open', async () => {
    const { billing } = await renderApp({ isPro: true, products: createProducts(3) });
    await openTab('Products');
    await pressControl('Add');
    await typeText('Name', 'Serum 4');
    billing.refundPurchase();
    await advanceTime(0);

    await pressControl('Save');

    expect(queryUpgradeSheet()).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Serum 4')).toBeOnTheScreen();
  });
});

describe('a purchase from a locked feature', () => {
  it('continues into the form for a fourth product', async () => {
    await renderApp({ products: createProducts(3) });
    await openTab('Products');
    await pressControl('Add');

    await buyPro();

    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });

  it('continues into the runner', async () => {
    await renderApp({ products: createProducts(2) });
    await pressControl('Start routine');

    await buyPro();

    expect(screen.getByRole('button', { name: /^Next/ })).toBeOnTheScreen();
  });

  it('keeps an unsaved form', async () => {
    await renderApp();
    await pressControl('Add a product');
    await typeText('Name', 'Night Serum');
    await pressControl(/^Scan label/);

    await buyPro();

    expect(screen.getByDisplayValue('Night Serum', { includeHiddenElements: true })).toBeTruthy();
  });
});

describe('a reinstall', () => {
  it('check 10: unlocks Pro through Restore purchase', async () => {
    const services = await renderApp();
    await openTab('Settings');
    await pressControl('Upgrade');
    await buyPro();

    services.billing.isSynced = false;
    await relaunchApp({ ...services, storage: new FakeStorage() });
    await openTab('Settings');
    expect(screen.getByText('Dewlayer Free')).toBeOnTheScreen();
    await pressControl('Restore purchase');

    expect(screen.getByText('Purchase restored')).toBeOnTheScreen();
    await openTab('Products');
    await pressControl('Add');
    await pressControl(/^Scan label/);
    expect(queryUpgradeSheet()).toBeNull();
    expect(screen.queryByLabelText('Name')).toBeNull();
  });
});

describe('the entitlement check', () => {
  it('keeps Pro when the store is unreachable at launch', async () => {
    const services = await renderApp({ isPro: true });
    services.billing.isUnreachable = true;
    await relaunchApp(services);
    await openTab('Settings');
    expect(screen.getByText(PRO_STATUS)).toBeOnTheScreen();
  });

  it('does not delay the first screen when the store is slow', async () => {
    const services = await renderApp({ isPro: true, products: createProducts(1) });
    services.billing.delayMs = 60_000;
    await relaunchApp(services);
    expect(screen.getByRole('button', { name: 'Start routine' })).toBeOnTheScreen();
  });

  it('finds a refund on return to the foreground', async () => {
    const { billing } = await renderApp({ isPro: true });
    await openTab('Settings');
    await setAppState('background');
    billing.isOwned = false;

    await setAppState('active');

    expect(screen.getByText('Dewlayer Free')).toBeOnTheScreen();
  });
});

describe('a refund with 5 products', () => {
  it('keeps all of them in the routine', async () => {
    await renderRefundedApp(5);
    expect(screen.getAllByText(/^Serum \d$/)).toHaveLength(5);
  });

  it('keeps them editable', async () => {
    await renderRefundedApp(5);
    await openTab('Products');
    await pressControl(/^Serum 5/);
    await typeText('Name', 'Serum 9');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: /^Serum 9/ })).toBeOnTheScreen();
  });

  it('refuses a sixth', async () => {
    await renderRefundedApp(5);
    await openTab('Products');
    await pressControl('Add');
    expect(queryUpgradeSheet()).toBeOnTheScreen();
  });
});
