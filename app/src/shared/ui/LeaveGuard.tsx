import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from './ConfirmSheet';

type LeaveGuardProps = { active: boolean; title: string };

/** Asks before a screen with typed text closes, by button, swipe or Android's back. */
export const LeaveGuard = ({ active, title }: LeaveGuardProps) => {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const [heldExit, setHeldExit] = useState<NavigationAction>();
  usePreventRemove(active, ({ data }) => {
    Keyboard.dismiss();
    setHeldExit(data.action);
  });
  return (
    heldExit && (
      <ConfirmSheet
        destructive
        title={title}
        message={t('leave.message')}
        cancelLabel={t('leave.stay')}
        confirmLabel={t('leave.discard')}
        onCancel={() => setHeldExit(undefined)}
        onConfirm={() => {
          setHeldExit(undefined);
          navigation.dispatch(heldExit);
        }}
      />
    )
  );
};
