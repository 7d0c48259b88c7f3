import { LIMITS } from '@drug-test-ordering/contract';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { needsObserver } from '../features/ordering/orderDraft';
import { useDraft } from '../features/ordering/useDraft';
import { useSiteSearch } from '../features/sites/useSiteSearch';
import { isRefusedWith } from '../shared/ApiFailure';
import type { ScreenProps } from '../shared/routes';
import { EmptyState } from '../shared/ui/EmptyState';
import { Notice } from '../shared/ui/Notice';
import { PageBody } from '../shared/ui/PageBody';
import { PageFooter } from '../shared/ui/PageFooter';
import { QueryFallback } from '../shared/ui/QueryFallback';
import { Txt } from '../shared/ui/Txt';
import { SiteResults } from '../widgets/sites/SiteResults';
import { ZipSearch } from '../widgets/sites/ZipSearch';
import { StepButtons } from '../widgets/wizard/StepButtons';
import { StepPage } from '../widgets/wizard/StepPage';

export const SiteStepScreen = ({ navigation }: ScreenProps<'Site'>) => {
  const { t } = useTranslation('sites');
  const { draft, change } = useDraft();
  const body = useRef<KeyboardAwareScrollViewRef>(null);
  const { zip, kind } = draft;
  const observed = needsObserver(draft);
  const { search, locate, locationProblem } = useSiteSearch(zip, {
    kind,
    observed,
  });
  const results = search.data;
  const isUnknownZip = isRefusedWith(search.error, 'not_found');

  return (
    <StepPage step="site">
      <PageBody ref={body}>
        <ZipSearch
          zip={zip}
          isUnknown={isUnknownZip}
          hint={results && (zip ? t('nearZip', { zip }) : t('nearYou'))}
          onSearch={next =>
            next === zip ? search.refetch() : change({ zip: next })
          }
          onLocate={() => {
            change({ zip: undefined });
            void locate();
          }}
        />
        {observed && results && <Notice message={t('observedOnly')} />}
        {locationProblem && (
          <EmptyState
            icon={MapPinOff}
            title={t(`location.${locationProblem}`)}
            message={t('location.hint')}
          />
        )}
        {!results && !locationProblem && !isUnknownZip && (
          <QueryFallback query={search} />
        )}
        {results?.sites.length === 0 && (
          <EmptyState
            icon={MapPinOff}
            title={t('empty', { miles: LIMITS.searchRadiusMiles })}
            message={t('emptyHint')}
          />
        )}
        {results && results.sites.length > 0 && (
          <SiteResults
            key={search.dataUpdatedAt}
            results={results}
            chosenSiteId={draft.site?.id}
            onReveal={y => body.current?.scrollTo({ y })}
            onChoose={site => {
              change({ site });
              navigation.navigate('Review');
            }}
          />
        )}
      </PageBody>
      {draft.site && (
        <PageFooter>
          <Txt $variant="subtitle" $tone="quiet" $center>
            {t('chosen', { name: draft.site.name })}
          </Txt>
          <StepButtons onContinue={() => navigation.navigate('Review')} />
        </PageFooter>
      )}
    </StepPage>
  );
};
