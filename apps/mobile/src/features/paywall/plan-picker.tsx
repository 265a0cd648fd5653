import type { Plan } from '@notebook/domain';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import type { Product } from '../../ports/index.ts';
import { Column, Icon, layout, Row, radius, space, Text, Touchable, themedStyles } from '../../ui/index.ts';
import { usePaywallStrings } from './strings.ts';

interface PlanPickerProps {
  products: readonly Product[];
  value: Plan;
  onChange(plan: Plan): void;
}

export function PlanPicker({ products, value, onChange }: PlanPickerProps): ReactElement {
  const t = usePaywallStrings();
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label={t('plans')} gap="sm">
      {products.map(({ plan, price, trialDays }) => {
        const chosen = plan === value;
        return (
          <Touchable
            key={plan}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(plan)}
            style={[layout.row, styles.plan, chosen && styles.chosen]}
          >
            <Icon glyph={chosen ? CircleCheck : Circle} tone={chosen ? 'accent' : 'muted'} strong={chosen} />
            <Row wrap grow style={styles.words}>
              <Column style={styles.name}>
                <Text strong>{t(`plan.${plan}`)}</Text>
                {trialDays !== null && (
                  <Text variant="small" tone="accent">
                    {t('trial', { count: trialDays })}
                  </Text>
                )}
              </Column>
              <Text variant="title" tabular>
                {price}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  plan: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderRadius: radius.md,
    borderWidth: 1,
    gap: space.md,
    minHeight: 2 * space.xxl,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  chosen: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
  words: { justifyContent: 'space-between' },
  name: { gap: 0, maxWidth: '100%' },
}));
