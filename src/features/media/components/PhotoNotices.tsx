import { useTranslation } from 'react-i18next';

import { Notice, Text } from '@components/ui';
import { useSettingsAction } from '@components/useSettingsAction';

import type { PhotoSourceIssue } from '../hooks/usePhotoSource';
import type { PhotoUploads } from '../hooks/usePhotoUploads';

interface PhotoNoticesProps {
  uploads: PhotoUploads;
  issue: PhotoSourceIssue | null;
}

export function PhotoNotices({ uploads, issue }: PhotoNoticesProps) {
  const { t } = useTranslation(['media', 'common']);
  const settingsAction = useSettingsAction();
  const failedPhoto = uploads.photos.find(photo => photo.status === 'failed');
  const isDenied = issue === 'cameraDenied' || issue === 'libraryDenied';

  return (
    <>
      {uploads.isIncomplete && !failedPhoto && (
        <Text variant="caption" color="textSecondary" aria-live="polite">
          {t('photo.uploadingHint')}
        </Text>
      )}
      {failedPhoto && (
        <Notice
          tone="error"
          title={t('photo.uploadFailed')}
          message={t('photo.uploadFailedHint', { reason: failedPhoto.errorMessage })}
          action={{ label: t('common:actions.retry'), onPress: uploads.retryFailedPhotos }}
        />
      )}
      {issue && (
        <Notice
          tone="warning"
          message={t(`issue.${issue}`)}
          action={isDenied ? settingsAction : undefined}
        />
      )}
    </>
  );
}
