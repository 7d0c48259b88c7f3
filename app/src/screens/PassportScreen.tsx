import { useQuery } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { usePassportPdf } from '../features/documents/documentQueries';
import { savedPassport } from '../features/documents/savedPassport';
import type { ScreenProps } from '../shared/routes';
import { EmptyState } from '../shared/ui/EmptyState';
import { Column } from '../shared/ui/layout';
import { Page } from '../shared/ui/Page';
import { PageFooter } from '../shared/ui/PageFooter';
import { Txt } from '../shared/ui/Txt';
import { DocumentPane } from '../widgets/documents/DocumentPane';

export const PassportScreen = ({
  navigation,
  route,
}: ScreenProps<'Passport'>) => {
  const { t } = useTranslation('documents');
  const { orderId } = route.params;
  const { query, file, isCancelled } = usePassportPdf(orderId);
  const isSaved = useQuery(savedPassport.query).data?.orderId === orderId;
  return (
    <Page title={t('passport.title')} onBack={navigation.goBack}>
      {isCancelled ? (
        <EmptyState
          icon={Ban}
          title={t('passport.cancelled')}
          message={t('passport.cancelledHint')}
        />
      ) : (
        <DocumentPane
          file={file}
          label={t('passport.document')}
          query={query}
        />
      )}
      {file && !isCancelled && (
        <PageFooter>
          <Column>
            <Txt $variant="label" $center>
              {t('passport.showAtDesk')}
            </Txt>
            {isSaved && (
              <Txt $variant="subtitle" $tone="quiet" $center>
                {t('passport.saved')}
              </Txt>
            )}
          </Column>
        </PageFooter>
      )}
    </Page>
  );
};
