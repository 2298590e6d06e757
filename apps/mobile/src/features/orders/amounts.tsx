import { formatExactBaht } from '@tackle/core';
import { useText } from '@/i18n';
import { Column, Fact } from '@/ui/layout';

interface AmountsProps {
  itemSatang: number;
  shippingSatang: number;
  /** Given for the seller, whose bottom line is what they receive. */
  feeSatang?: number;
}

export function Amounts({ itemSatang, shippingSatang, feeSatang }: AmountsProps) {
  const { t } = useText();
  const bottomLine = itemSatang + shippingSatang - (feeSatang ?? 0);
  return (
    <Column gap={2}>
      <Fact label={t('orders.item')} value={formatExactBaht(itemSatang)} />
      <Fact label={t('selling.shipping')} value={formatExactBaht(shippingSatang)} />
      {feeSatang ? <Fact label={t('orders.fee')} value={formatExactBaht(-feeSatang)} /> : null}
      <Fact
        strong
        label={feeSatang === undefined ? t('orders.total') : t('orders.youReceive')}
        value={formatExactBaht(bottomLine)}
      />
    </Column>
  );
}
