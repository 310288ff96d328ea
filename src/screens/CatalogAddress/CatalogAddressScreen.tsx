import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CatalogCaption } from '../../components/CatalogCaption';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Footnote } from '../../components/Footnote';
import { FormField } from '../../components/FormField';
import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import {
  useCatalogStatus,
  useChangeCatalogUrl,
  useResetCatalogUrl,
} from '../../hooks/useCatalog';
import { useDevice } from '../../hooks/useDevice';
import { catalogFailureMessages } from '../../libs/offers/catalogText';
import { formatCount } from '../../libs/text';
import { isSecureUrl } from '../../services/httpClient';
import type { CatalogStatus } from '../../types/catalog';
import { CheckResultBanner } from './CheckResultBanner';

const formSchema = z.object({
  url: z
    .string()
    .trim()
    .refine(isSecureUrl, 'Enter a full address that starts with https://'),
});

function CachedCatalogCard({ status }: { status: CatalogStatus }) {
  return (
    <Card>
      <Column>
        <Text variant="bodyStrong">On this phone</Text>
        {status.fetchedAt === null ? (
          <Text variant="caption">No offers loaded yet</Text>
        ) : (
          <CatalogCaption
            countText={formatCount(status.validOfferCount, 'current offer')}
            fetchedAt={status.fetchedAt}
          />
        )}
        {status.failure && (
          <Text variant="caption" color="error">
            {catalogFailureMessages[status.failure]}
          </Text>
        )}
      </Column>
    </Card>
  );
}

function CatalogAddressForm({ status }: { status: CatalogStatus }) {
  const { defaultCatalogUrl } = useDevice().buildSettings;
  const changeUrl = useChangeCatalogUrl();
  const resetUrl = useResetCatalogUrl();
  const { control, handleSubmit, reset, watch } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { url: status.url ?? '' },
  });
  const enteredUrl = watch('url').trim();

  const submitForm = handleSubmit(({ url }) => {
    Keyboard.dismiss();
    changeUrl.mutate(url);
  });

  function resetToDefault() {
    changeUrl.reset();
    reset({ url: defaultCatalogUrl ?? '' });
    resetUrl.mutate();
  }

  return (
    <ScrollContent>
      <CachedCatalogCard status={status} />
      <FormField
        control={control}
        name="url"
        label="Address"
        hint="The retailer's savings page, or a JSON list of offers."
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {changeUrl.data && changeUrl.variables === enteredUrl && (
        <View role="alert" aria-live="polite">
          <CheckResultBanner check={changeUrl.data} />
        </View>
      )}
      <Column gap="sm">
        <Button
          label="Check and save"
          isBusy={changeUrl.isPending}
          onPress={submitForm}
        />
        {(status.url !== defaultCatalogUrl || resetUrl.isPending) && (
          <Button
            variant="link"
            label="Reset to default"
            isBusy={resetUrl.isPending}
            isDisabled={changeUrl.isPending}
            onPress={resetToDefault}
          />
        )}
      </Column>
      <Footnote>
        Haulbook downloads the whole catalog at most every 6 hours. The request
        says nothing about you or what you buy.
      </Footnote>
      <DiscardGuard hasUnsavedInput={enteredUrl !== (status.url ?? '')} />
    </ScrollContent>
  );
}

export function CatalogAddressScreen() {
  return (
    <Screen header={<Header title="Catalog address" />}>
      <QueryView query={useCatalogStatus()}>
        {status => <CatalogAddressForm status={status} />}
      </QueryView>
    </Screen>
  );
}
