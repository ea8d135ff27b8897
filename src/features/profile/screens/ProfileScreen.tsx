import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Eraser from 'lucide-react-native/icons/eraser';
import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smile from 'lucide-react-native/icons/smile';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '@api/types';
import { useCurrentUser } from '@api/useCurrentUser';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { selectLanguage, selectTheme, usePreferencesStore } from '@app/store/preferencesStore';
import { selectRole, useRole } from '@app/store/roleStore';
import {
  ConfirmDialog,
  ListGroup,
  ListRow,
  Screen,
  SegmentedControl,
  TabHeader,
} from '@components/ui';
import { LEGAL_PAGES, useOpenLegalPage } from '@features/auth/hooks/useOpenLegalPage';
import { signOut } from '@features/auth/signOut';

import { PreferenceRow } from '../components/PreferenceRow';
import { ProfileHeader } from '../components/ProfileHeader';

const ROLES: Role[] = ['customer', 'cook'];
const LANGUAGES = ['system', 'es', 'en'] as const;
const THEMES = ['system', 'light', 'dark'] as const;
const LEGAL_PAGE_ICONS = { terms: FileText, privacy: ShieldCheck, 'account-deletion': Eraser };

export function ProfileScreen() {
  const { t } = useTranslation(['profile', 'auth', 'common']);
  const navigation = useAppNavigation();
  const { isCook } = useCurrentUser();
  const role = useRole();
  const { language, theme } = usePreferencesStore();
  const openLegalPage = useOpenLegalPage();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  function switchRole(nextRole: Role): void {
    selectRole(nextRole);
    if (nextRole === 'cook' && !isCook) {
      navigation.navigate('KitchenForm');
    }
  }

  return (
    <Screen scroll header={<TabHeader title={t('title')} />}>
      <ProfileHeader />
      <SegmentedControl
        options={ROLES.map(value => ({ value, label: t(`roles.${value}`) }))}
        value={role}
        onChange={switchRole}
      />
      <ListGroup>
        <ListRow
          icon={ChefHat}
          tone="warning"
          title={t(isCook ? 'rows.kitchen' : 'rows.openKitchen')}
          subtitle={t(isCook ? 'rows.kitchenHint' : 'rows.openKitchenHint')}
          onPress={() => (isCook ? navigation.navigate('KitchenForm') : switchRole('cook'))}
        />
      </ListGroup>
      <ListGroup title={t('groups.account')}>
        <ListRow
          icon={MapPin}
          title={t('rows.addresses')}
          onPress={() => navigation.navigate('SavedAddresses')}
        />
        <ListRow
          icon={Heart}
          title={t('rows.followedKitchens')}
          onPress={() => navigation.navigate('FollowedKitchens')}
        />
        <ListRow
          icon={Smile}
          title={t('rows.reviews')}
          onPress={() => navigation.navigate('ReceivedReviews')}
        />
        <ListRow
          icon={Ban}
          title={t('rows.blockedUsers')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </ListGroup>
      <ListGroup title={t('groups.settings')}>
        <ListRow
          icon={Bell}
          title={t('rows.notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <PreferenceRow
          icon={Languages}
          title={t('language.title')}
          value={language}
          options={LANGUAGES}
          getLabel={option => t(`language.${option}`)}
          onChange={option => void selectLanguage(option)}
        />
        <PreferenceRow
          icon={SunMoon}
          title={t('theme.title')}
          value={theme}
          options={THEMES}
          getLabel={option => t(`theme.${option}`)}
          onChange={selectTheme}
        />
      </ListGroup>
      <ListGroup title={t('groups.legal')}>
        {LEGAL_PAGES.map(page => (
          <ListRow
            key={page}
            icon={LEGAL_PAGE_ICONS[page]}
            title={t(`auth:legal.${page}`)}
            onPress={() => openLegalPage(page)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={LogOut}
          tone="error"
          title={t('signOut.action')}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <ListRow
          icon={Trash}
          tone="error"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <ConfirmDialog
        visible={isConfirmingSignOut}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.confirm')}
        cancelLabel={t('common:actions.cancel')}
        destructive
        onConfirm={signOut}
        onCancel={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  );
}
