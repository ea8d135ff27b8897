import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Craving } from '@api/endpoints/cravings';
import { createStyles } from '@app/theme';
import { Card, IconButton, Text } from '@components/ui';
import { countCharacters } from '@utils/text';

import { getPendingProposals } from '../cravingRules';
import { useCravingLabels } from '../hooks/useCravingLabels';
import { CravingFacts } from './CravingFacts';
import { CustomerLine } from './CustomerLine';
import { IconNote } from './IconNote';
import { ReferencePhoto } from './ReferencePhoto';

/** A longer text is set as a paragraph below the photo, not as a title beside it. */
const MAX_TITLE_LENGTH = 90;

export function CravingSummary({ craving }: { craving: Craving }) {
  const { t } = useTranslation('cravings');
  const styles = useStyles();
  const labels = useCravingLabels(craving);
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = countCharacters(craving.text) > MAX_TITLE_LENGTH;
  // The owner knows the details, and needs the space to compare proposals.
  const isCollapsible =
    craving.isOwn &&
    getPendingProposals(craving).length > 0 &&
    (isLong || Boolean(craving.addressDetails));
  const isCollapsed = isCollapsible && !isExpanded;
  const hasParagraph = isLong && !isCollapsed;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ReferencePhoto craving={craving} />
        <View style={styles.texts}>
          {!hasParagraph && (
            <Text variant="title" numberOfLines={isCollapsed ? 2 : undefined}>
              {labels.text}
            </Text>
          )}
          {craving.isOwn ? (
            <>
              <Text variant="label" color="textAccent">
                {labels.budget}
              </Text>
              <Text variant="caption" color="textSecondary">
                {labels.schedule}
              </Text>
            </>
          ) : (
            <CustomerLine craving={craving} />
          )}
        </View>
        {isCollapsible && (
          <IconButton
            icon={isExpanded ? ChevronUp : ChevronDown}
            label={t(isExpanded ? 'detail.collapse' : 'detail.expand')}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          />
        )}
      </View>
      {hasParagraph && <Text>{labels.text}</Text>}
      {!craving.isOwn && <CravingFacts craving={craving} />}
      {craving.addressDetails && !isCollapsed ? (
        <IconNote icon={MapPin} text={craving.addressDetails} />
      ) : null}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1, alignSelf: 'center', gap: spacing.xxs },
  toggle: { marginTop: -spacing.md, marginRight: -spacing.md, marginLeft: -spacing.lg },
}));
