import { useRoute } from '@react-navigation/native';
import type { FormikValues } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { isSameRoute } from '@app/navigation/isSameRoute';
import type { RouteTarget } from '@app/navigation/routes';
import { useForm, type Form, type FormOptions } from '@components/form';
import { usePlatform } from '@platform/PlatformContext';

import { readDraft, removeDraft, writeDraft } from '../formDraft';

/**
 * A `useForm` whose values are stored while the app is in the background, because Android can
 * kill the process while the photo library is in front. Values must be JSON or dates.
 */
export function useDraftForm<Values extends FormikValues, Parsed>(
  options: Omit<FormOptions<Values, Parsed>, 'restoredValues'>,
): Form<Values> {
  const { storage } = usePlatform();
  const { name, params } = useRoute();
  const route = { name, params } as RouteTarget;

  const [restoredValues] = useState(() => {
    const draft = readDraft(storage);
    return draft && isSameRoute(route, draft.route) ? (draft.values as Values) : undefined;
  });

  const form = useForm({
    ...options,
    restoredValues,
    onSubmit: async parsed => {
      await options.onSubmit(parsed);
      // A submission can complete in the background, and must not be offered again.
      removeDraft(storage);
    },
  });

  const saveDraft = useEffectEvent(() =>
    writeDraft(storage, { route, values: form.values, isReopened: false }),
  );

  useEffect(() => {
    let isInBackground = false;
    const subscription = AppState.addEventListener('change', state => {
      isInBackground = state !== 'active';
      if (isInBackground) {
        saveDraft();
      } else {
        removeDraft(storage);
      }
    });
    return () => {
      subscription.remove();
      // Android unmounts the whole app when it destroys the activity but keeps the process.
      if (!isInBackground) {
        removeDraft(storage);
      }
    };
  }, [storage]);

  return form;
}
