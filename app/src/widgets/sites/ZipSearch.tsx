import { zipField } from '@drug-test-ordering/contract';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../shared/ui/Button';
import { FormTextField } from '../../shared/ui/FormTextField';
import { IconButton } from '../../shared/ui/IconButton';

type ZipValues = { zip?: string };

const validate = ({ zip }: ZipValues) => ({
  zip: zipField.safeParse(zip).error?.issues[0]?.message,
});

type ZipSearchProps = {
  /** The ZIP code being searched, if any. */
  zip: string | undefined;
  isUnknown: boolean;
  hint?: string;
  onSearch: (zip: string) => void;
  onLocate: () => void;
};

export const ZipSearch = ({
  zip,
  isUnknown,
  hint,
  onSearch,
  onLocate,
}: ZipSearchProps) => {
  const { t } = useTranslation('sites');
  const [initialValues] = useState({ zip });
  return (
    <Form<ZipValues>
      initialValues={initialValues}
      validate={validate}
      onSubmit={values => {
        Keyboard.dismiss();
        onSearch(zipField.parse(values.zip));
      }}
    >
      {({ form, values }) => (
        <FormTextField
          onPage
          name="zip"
          label={t('zip')}
          hint={hint}
          refusal={
            isUnknown && zipField.safeParse(values?.zip).data === zip
              ? t('unknownZip')
              : undefined
          }
          placeholder={t('zipExample')}
          keyboardType="number-pad"
          autoComplete="postal-code"
          onSubmitEditing={form.submit}
          trailing={
            <IconButton
              icon={LocateFixed}
              tone="accent"
              label={t('useLocation')}
              onPress={() => {
                form.restart({});
                onLocate();
              }}
            />
          }
          action={
            <Button
              variant="tinted"
              label={t('search')}
              onPress={form.submit}
            />
          }
        />
      )}
    </Form>
  );
};
