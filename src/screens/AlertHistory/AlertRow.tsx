import { format } from 'date-fns/format';
import { StyleSheet } from 'react-native';
import { Chevron } from '../../components/Chevron';
import { Icon, type IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useToday';
import { formatDate, formatTime } from '../../libs/dateFormat';
import { toLocalDate } from '../../libs/dates';
import { sizes, spacing } from '../../libs/theme/layout';
import type { AlertLogEntry, AlertStatus } from '../../types/alert';
import type { LocalDate } from '../../types/primitives';

const statusIcons: Record<AlertStatus, IconName> = {
  pending: 'hourglass-outline',
  scheduled: 'time-outline',
  shown: 'notifications',
};

function formatStatus({ status, sentAt }: AlertLogEntry, today: LocalDate) {
  if (status === 'pending') {
    return 'Not sent yet';
  }
  const date = formatDate(toLocalDate(sentAt), today);
  const time = formatTime(format(sentAt, 'HH:mm'));
  return `${status === 'shown' ? 'Sent' : 'Coming'} ${date}, ${time}`;
}

export function AlertRow({ entry }: { entry: AlertLogEntry }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { itemNumber, status, title, body } = entry;
  const isShown = status === 'shown';
  return (
    <Touchable
      onPress={() => navigation.navigate('ItemDetail', { itemNumber })}
    >
      <Row gap="md" style={styles.row}>
        <IconCircle
          size={sizes.touchTarget}
          color={isShown ? 'accentWash' : 'card'}
        >
          <Icon
            name={statusIcons[status]}
            size={20}
            color={isShown ? 'accent' : 'secondaryText'}
          />
        </IconCircle>
        <Column fill style={styles.description}>
          <Text variant="bodyStrong">{title}</Text>
          <Text>{body}</Text>
          <Text variant="caption">{formatStatus(entry, today)}</Text>
        </Column>
        <Chevron />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  description: { gap: 2 },
});
