import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { setArea } from '@app/store/locationStore';
import { MapPinIllustration } from '@components/illustrations';
import { Button, Notice } from '@components/ui';
import { useSettingsAction } from '@components/useSettingsAction';
import { OnboardingLayout } from '@features/auth/components/OnboardingLayout';

import { PostalCodeField } from '../components/PostalCodeField';
import { useLocateDevice } from '../hooks/useLocateDevice';
import { usePostalCodeForm } from '../hooks/usePostalCodeForm';

export function LocationGateScreen() {
  const { t } = useTranslation(['location', 'common']);
  const { height } = useWindowDimensions();
  const navigation = useAppNavigation();
  const settingsAction = useSettingsAction();
  const locate = useLocateDevice();
  const { form, isUnknownCode } = usePostalCodeForm(setArea);
  const [isFallbackVisible, setIsFallbackVisible] = useState(false);

  // After a success the gate unmounts, so only a failure reveals the fallback.
  const locateDevice = () =>
    locate.mutate(undefined, { onSettled: () => setIsFallbackVisible(true) });
  const isPermissionFailure = locate.failure === 'denied' || locate.failure === 'approximate';

  return (
    <OnboardingLayout
      illustration={!isFallbackVisible && <MapPinIllustration size={height * 0.27} />}
      title={t('gate.title')}
      message={t(isFallbackVisible ? 'gate.fallbackMessage' : 'gate.message')}
      step={2}
    >
      {locate.failureMessage && (
        <Notice
          tone="warning"
          message={locate.failureMessage}
          action={isPermissionFailure ? settingsAction : undefined}
        />
      )}
      {isFallbackVisible ? (
        <>
          <PostalCodeField form={form} />
          <Button
            label={t('common:actions.continue')}
            loading={form.isSubmitting}
            onPress={form.submit}
          />
          {isUnknownCode && (
            <Button
              label={t('postalCode.placePin')}
              variant="secondary"
              icon={MapIcon}
              onPress={() => navigation.navigate('AreaPicker')}
            />
          )}
          <Button
            label={t('gate.retryLocation')}
            variant="text"
            size="small"
            icon={LocateFixed}
            loading={locate.isPending}
            onPress={locateDevice}
          />
        </>
      ) : (
        // App Review requires one neutral button, and no way to skip, before a permission prompt.
        <Button
          label={t('common:actions.continue')}
          loading={locate.isPending}
          onPress={locateDevice}
        />
      )}
    </OnboardingLayout>
  );
}
