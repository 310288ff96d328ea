import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { CategoryTile } from '../../components/CategoryTile';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTheme } from '../../hooks/useTheme';
import { categoryLabels } from '../../libs/categories/labels';
import { formatMoney } from '../../libs/money';
import { categoryStyles } from '../../libs/theme/categories';
import type { Cents } from '../../types/primitives';
import type { CategoryTotal, SpendingReport } from '../../types/spending';

const BAR_HEIGHT = 6;
const MIN_VISIBLE_PERCENT = 2;

function CategoryBar({
  category,
  total,
  largestTotal,
}: CategoryTotal & { largestTotal: Cents }) {
  const navigation = useAppNavigation();
  const { colors, scheme } = useTheme();
  const percent =
    total > 0 ? Math.max(MIN_VISIBLE_PERCENT, (100 * total) / largestTotal) : 0;
  const barProps = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <Touchable
      onPress={() => navigation.navigate('CategoryItems', { category })}
    >
      <Row gap="md" style={styles.row}>
        <CategoryTile category={category} />
        <Column fill gap="sm">
          <Row wrap justify="space-between">
            <Text variant="bodyStrong">{categoryLabels[category]}</Text>
            <Text isNumeric>{formatMoney(total)}</Text>
          </Row>
          <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
            <Rect {...barProps} width="100%" fill={colors.card} />
            <Rect
              {...barProps}
              width={`${percent}%`}
              fill={categoryStyles[category][scheme]}
            />
          </Svg>
        </Column>
      </Row>
    </Touchable>
  );
}

export function CategoryBreakdown({ report }: { report: SpendingReport }) {
  const { categories, taxAndFees, unparsedRemainder } = report;
  const largestTotal = Math.max(...categories.map(({ total }) => total));
  return (
    <Column>
      <SectionHeader title="By category" />
      {categories.map(entry => (
        <CategoryBar
          key={entry.category}
          {...entry}
          largestTotal={largestTotal}
        />
      ))}
      <ListRow
        title="Tax and fees"
        trailing={<Text isNumeric>{formatMoney(taxAndFees)}</Text>}
      />
      {unparsedRemainder !== 0 && (
        <ListRow
          title="Not read"
          subtitle="From receipts whose lines don't add up."
          trailing={<Text isNumeric>{formatMoney(unparsedRemainder)}</Text>}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
});
