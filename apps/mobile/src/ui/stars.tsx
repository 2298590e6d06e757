import { limits } from '@tackle/core';
import { useText } from '@/i18n';
import { Star } from './icons';
import { Row } from './layout';
import { Icon, Text } from './text';
import { Touch } from './touch';

const SCALE = Array.from({ length: limits.stars.max }, (_, index) => index + 1);

const OneStar = ({ lit, size }: { lit: boolean; size: number }) => (
  <Icon icon={Star} size={size} color={lit ? 'star' : 'outline'} filled={lit} />
);

export function Stars({ stars }: { stars: number }) {
  return (
    <Row gap={2} role="img" aria-label={useText().t('storefront.stars', { count: stars })}>
      {SCALE.map((step) => (
        <OneStar key={step} lit={step <= stars} size={16} />
      ))}
    </Row>
  );
}

export function StarPicker({
  label,
  stars = 0,
  onChange,
}: {
  label: string;
  stars?: number;
  onChange(stars: number): void;
}) {
  const { t } = useText();
  return (
    <Row gap={0} wrap role="radiogroup" aria-label={label}>
      {SCALE.map((step) => (
        <Touch
          key={step}
          role="radio"
          aria-checked={step === stars}
          aria-label={t('storefront.stars', { count: step })}
          onPress={() => onChange(step)}
          style={{ padding: 8 }}
        >
          <OneStar lit={step <= stars} size={32} />
        </Touch>
      ))}
    </Row>
  );
}

export function Rating({ ratingSum, ratingCount }: { ratingSum: number; ratingCount: number }) {
  const { t } = useText();
  return (
    <Row gap={4} wrap>
      {ratingCount > 0 && (
        <>
          <OneStar lit size={15} />
          <Text variant="label">{(ratingSum / ratingCount).toFixed(1)}</Text>
        </>
      )}
      <Text variant="caption" color="muted">
        {ratingCount > 0 ? `(${t('storefront.reviewCount', { count: ratingCount })})` : t('storefront.noReviews')}
      </Text>
    </Row>
  );
}
