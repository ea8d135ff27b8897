import { useState, type ReactNode } from 'react';

import type { ScreenProps } from '@app/navigation/routes';
import { useArea } from '@app/store/locationStore';
import { QueryState } from '@components/QueryState';
import { DetailSkeleton, Screen } from '@components/ui';
import { useSavedAddresses } from '@features/addresses/hooks/useSavedAddresses';

import { CravingForm } from '../components/CravingForm';
import { CravingFormHeader } from '../components/CravingFormHeader';
import { CravingPosted } from '../components/CravingPosted';
import { buildCravingValues } from '../cravingForm';
import { useOwnCraving } from '../hooks/useCraving';

export function CravingFormScreen({ route }: ScreenProps<'CravingForm'>) {
  const { repostCravingId, text } = route.params ?? {};
  const [isPosted, setIsPosted] = useState(false);

  if (isPosted) {
    return <CravingPosted />;
  }
  return repostCravingId ? (
    <RepostForm cravingId={repostCravingId} onPosted={() => setIsPosted(true)} />
  ) : (
    <NewCravingForm text={text} onPosted={() => setIsPosted(true)} />
  );
}

function renderFallback(fallback: ReactNode) {
  return (
    <Screen scroll header={<CravingFormHeader />}>
      {fallback}
    </Screen>
  );
}

function NewCravingForm({ text, onPosted }: { text?: string; onPosted: () => void }) {
  const area = useArea();
  const addresses = useSavedAddresses();
  // The form also works without addresses. It stays mounted when their query restarts.
  const [isReady, setIsReady] = useState(false);
  if (!isReady && (!addresses.isPending || addresses.isPaused)) {
    setIsReady(true);
  }

  if (!isReady) {
    return renderFallback(<DetailSkeleton />);
  }
  return (
    <CravingForm
      defaultValues={buildCravingValues({ area, address: addresses.data?.[0], text })}
      onPosted={onPosted}
    />
  );
}

function RepostForm({ cravingId, onPosted }: { cravingId: string; onPosted: () => void }) {
  const area = useArea();
  const query = useOwnCraving(cravingId);

  return (
    <QueryState query={query} skeleton={<DetailSkeleton />} renderFallback={renderFallback}>
      {repostedCraving => (
        <CravingForm
          defaultValues={buildCravingValues({ area, repostedCraving })}
          onPosted={onPosted}
        />
      )}
    </QueryState>
  );
}
