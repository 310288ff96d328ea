import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useAdjustments, useMarkCandidate } from '../../hooks/useAdjustments';
import { useReceipt } from '../../hooks/useArchive';
import { useCloseOnSuccess } from '../../hooks/useCloseOnSuccess';
import type { AdjustmentCandidate, Adjustments } from '../../types/adjustment';
import type { ScreenProps } from '../../types/navigation';
import { AdjustmentTicket } from './AdjustmentTicket';

interface CandidateProps {
  candidate: AdjustmentCandidate;
}

/** Includes marked candidates, so that the ticket stays while the screen closes. */
function findCandidate({ details }: Adjustments, candidateId: string) {
  return details.isLocked
    ? undefined
    : [...details.value.candidates, ...details.value.markedCandidates].find(
        candidate => candidate.id === candidateId,
      );
}

function MarkButtons({ candidate }: CandidateProps) {
  const mark = useMarkCandidate(candidate);
  useCloseOnSuccess(mark);
  const isDisabled = mark.isPending || mark.isSuccess;
  return (
    <>
      <Button
        label="I got this adjustment"
        isDisabled={isDisabled}
        onPress={() => mark.mutate('received')}
      />
      <Button
        variant="link"
        label="Dismiss"
        isDisabled={isDisabled}
        onPress={() => mark.mutate('dismissed')}
      />
    </>
  );
}

function TicketLoader({ candidate }: CandidateProps) {
  return (
    <QueryView query={useReceipt(candidate.receipt.id)}>
      {receipt =>
        receipt && <AdjustmentTicket candidate={candidate} receipt={receipt} />
      }
    </QueryView>
  );
}

export function CounterTicketScreen({
  navigation,
  route,
}: ScreenProps<'CounterTicket'>) {
  const query = useAdjustments();
  const candidate =
    query.data && findCandidate(query.data, route.params.candidateId);
  return (
    <Screen
      header={<Header isModal title="Show at counter" />}
      footer={candidate && <MarkButtons candidate={candidate} />}
    >
      <QueryView query={query}>
        {({ details }) =>
          candidate ? (
            <TicketLoader candidate={candidate} />
          ) : (
            <EmptyState
              icon="time-outline"
              title="This ticket is no longer available"
              message={
                details.isLocked
                  ? 'Adjustment details are part of Plus, which has ended.'
                  : 'The time to ask has passed, or the offer or the purchase has changed.'
              }
            >
              <Button label="Back to adjustments" onPress={navigation.goBack} />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
