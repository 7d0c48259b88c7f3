import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import styled from 'styled-components/native';
import { useBillingPage } from '../features/payment/cardQueries';
import { BillingWebView } from '../shared/device/BillingWebView';
import type { ScreenProps } from '../shared/routes';
import { Button } from '../shared/ui/Button';
import { LoadFailure } from '../shared/ui/LoadFailure';
import { Page } from '../shared/ui/Page';
import { PageBody } from '../shared/ui/PageBody';
import { PageFooter } from '../shared/ui/PageFooter';
import { QueryFallback } from '../shared/ui/QueryFallback';

export const BillingScreen = ({ navigation }: ScreenProps<'Billing'>) => {
  const { t } = useTranslation('payment');
  const query = useBillingPage();
  const [hasFailed, setFailed] = useState(false);
  const url = query.isFetching || query.isError ? undefined : query.data?.url;
  return (
    <Page title={t('billing.title')} onBack={navigation.goBack}>
      {!url && (
        <PageBody>
          <QueryFallback query={query} />
        </PageBody>
      )}
      {url && hasFailed && (
        <LoadFailure
          message={t('billing.failed')}
          onRetry={() => {
            setFailed(false);
            void query.refetch();
          }}
        />
      )}
      {url && !hasFailed && (
        <AboveKeyboard behavior="padding">
          <BillingWebView
            url={url}
            label={t('billing.page')}
            onError={() => setFailed(true)}
          />
        </AboveKeyboard>
      )}
      <PageFooter staysDown>
        <Button
          variant="secondary"
          label={t('billing.done')}
          onPress={navigation.goBack}
        />
      </PageFooter>
    </Page>
  );
};

const AboveKeyboard = styled(KeyboardAvoidingView)`
  flex: 1;
`;
