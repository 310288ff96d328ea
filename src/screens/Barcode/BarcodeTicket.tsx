import { useEffect, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { Ticket } from '../../components/Ticket';
import { useMaxBrightness } from '../../hooks/useMaxBrightness';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../libs/theme/layout';

export function BarcodeTicket(props: ComponentProps<typeof Ticket>) {
  const { usage } = useServices();
  useMaxBrightness();
  useEffect(() => {
    usage.incrementCounter('barcodesShown');
  }, [usage]);

  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <Ticket {...props} />
      <Text variant="caption" align="center">
        Your screen stays at full brightness until you close this.
      </Text>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xl },
});
