import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOffline } from '@api/useIsOffline';

import { Notice } from './ui';

interface RefetchErrorNoticeProps {
  query: { isRefetchError: boolean; refetch: () => Promise<unknown> };
  style?: StyleProp<ViewStyle>;
}

/** Marks cached data as outdated. Offline, the banner already does. */
export function RefetchErrorNotice({ query, style }: RefetchErrorNoticeProps) {
  const { t } = useTranslation(['shell', 'common']);
  const isOffline = useIsOffline();
  if (!query.isRefetchError || isOffline) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={t('refreshFailed')}
      action={{ label: t('common:actions.retry'), onPress: () => void query.refetch() }}
      style={style}
    />
  );
}
