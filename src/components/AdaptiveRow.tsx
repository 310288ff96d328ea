import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useBreakpoints } from '../hooks/useBreakpoints';
import { Column, Row, type StackProps } from './Stack';

interface Props {
  children: ReactNode;
  /** Beside `children`, or below them where large text leaves no room. */
  trailing: ReactNode;
  align?: StackProps['align'];
}

/** Fills the remaining width of a Row. */
export function AdaptiveRow({ children, trailing, align }: Props) {
  const { isVeryNarrow } = useBreakpoints();
  return isVeryNarrow ? (
    <Column fill>
      {children}
      <Column align="flex-start">{trailing}</Column>
    </Column>
  ) : (
    <Row fill gap="md" align={align}>
      <Column fill>{children}</Column>
      {trailing ? (
        <Column align="flex-end" style={styles.trailing}>
          {trailing}
        </Column>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  trailing: { maxWidth: '55%' },
});
