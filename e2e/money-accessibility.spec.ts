import { HOUR_MS } from '@tackle/core';
import { statementOf } from '../testkit/statement-file';
import { enterTransfer, saleAt } from '../testkit/trade';
import { audit } from './support/audit';
import { chooseStatement, csvFile, payableTrader } from './support/bank';
import { DESKTOP, test } from './support/test';

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`axe finds nothing serious about money in ${colorScheme}`, () => {
    test('for someone who sells and buys', async ({ market, visit }) => {
      const { seller } = await saleAt(market, 'completed');
      const purchase = await saleAt(market, 'awaiting_payment', { buyer: seller });
      await enterTransfer(market, 9_900, purchase.order.payRef);
      const angler = await visit('/earnings', { as: seller, colorScheme });
      await audit(angler, 'No payout method');
      await angler.press('Add a payout method');
      await angler.choose('Bank account');
      await angler.press('Save');
      await audit(angler, 'Some fields above need correcting.');
      await angler.page.goto(`/orders/${purchase.id}`);
      await audit(angler, 'Transfers that did not pay this order');
      await angler.press('I have paid');
      await audit(angler, 'Tell the staff');
    });

    test('for staff', async ({ market, visit }) => {
      await saleAt(market, 'completed', { seller: await payableTrader(market) });
      const { buyer, id } = await saleAt(market, 'awaiting_payment');
      await buyer.api.payments.claimPaid({ id });
      await enterTransfer(market, 125_000);
      const staff = await visit('/staff/payments', { as: await market.staff(), colorScheme, ...DESKTOP });
      await audit(staff, 'Match');
      await staff.switchTo(/^To pay/);
      await audit(staff, 'Claim and pay');
      await staff.press('Claim and pay');
      await audit(staff, 'Mark sent');
      await staff.switchTo('Books');
      await staff.press('Import statement');
      await audit(staff, 'Choose a file');
      const earlier = market.clock.now() - HOUR_MS;
      const statement = statementOf(
        [
          { at: earlier, amountSatang: 5_000, description: 'ดอกเบี้ย' },
          { at: earlier, amountSatang: -2_000, description: 'ค่าธรรมเนียม' },
        ],
        100_000,
      );
      await chooseStatement(staff, csvFile(statement));
      await audit(staff, 'ดอกเบี้ย');
      await staff.press('Import');
      await staff.press('Done');
      await audit(staff, 'Unexplained withdrawal');
      await staff.choose('Ledger');
      await audit(staff, 'Payout owed');
      await staff.choose('Audit log');
      await audit(staff, 'Imported a statement');
    });
  });
}
