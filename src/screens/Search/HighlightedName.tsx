import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { findHighlights } from '../../libs/search/highlights';

interface Props {
  name: string;
  matchedKeys: ReadonlySet<string>;
}

/** Renders inside a ProductRow's title. */
export function HighlightedName({ name, matchedKeys }: Props) {
  const { colors } = useTheme();
  return findHighlights(name, matchedKeys).map(
    ({ text, isHighlighted }, index) =>
      isHighlighted ? (
        <Text
          key={index}
          variant="bodyStrong"
          color="accentText"
          style={{ backgroundColor: colors.accentWash }}
        >
          {text}
        </Text>
      ) : (
        text
      ),
  );
}
