import { StyleSheet, View, type ViewProps } from 'react-native';
import { CountBadge } from './badge';
import type { IconType } from './icons';
import { Row } from './layout';
import { Icon, Text } from './text';
import { radius, TOUCH_SIZE, useColors } from './theme';
import { Touch, type TouchProps } from './touch';

export interface Option<Value> {
  value: Value;
  label: string;
  count?: number;
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

interface ChipProps extends TouchProps {
  label: string;
  selected?: boolean;
  icon?: IconType;
}

/** Looks 36 points high, and takes touches over 44. */
export function Chip({ label, selected, icon, ...props }: ChipProps) {
  const colors = useColors();
  const ink = selected ? 'onPrimary' : 'text';
  const look = selected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.line };
  return (
    <Touch style={styles.chipTarget} {...props}>
      <View style={[styles.chip, look]}>
        <Text color={ink} numberOfLines={1} style={styles.shrink}>
          {label}
        </Text>
        {icon && <Icon icon={icon} color={ink} size={16} />}
      </View>
    </Touch>
  );
}

export const ChipRow = ({ wrap = true, style, ...props }: ViewProps & { wrap?: boolean }) => (
  <View {...props} style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap', columnGap: 6 }, style]} />
);

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  wrap = true,
}: ChoiceProps<Value> & { label: string; wrap?: boolean }) {
  return (
    <ChipRow wrap={wrap} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

export function Segmented<Value>({ options, value, onChange }: ChoiceProps<Value>) {
  const colors = useColors();
  return (
    <Row gap={0} role="tablist" style={[styles.tabs, { borderColor: colors.line }]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touch
            key={option.label}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, { borderColor: selected ? colors.primary : 'transparent' }]}
          >
            <Text
              variant={selected ? 'strong' : 'body'}
              color={selected ? 'primary' : 'muted'}
              centered
              style={styles.shrink}
            >
              {option.label}
            </Text>
            <CountBadge count={option.count} />
          </Touch>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chipTarget: { minHeight: TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center', borderRadius: radius.round },
  chip: {
    minHeight: 36,
    minWidth: TOUCH_SIZE,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  shrink: { flexShrink: 1 },
  tabs: { borderBottomWidth: 1, alignItems: 'stretch' },
  tab: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderBottomWidth: 3,
    marginBottom: -1,
  },
});
