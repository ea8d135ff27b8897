import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Soup from 'lucide-react-native/icons/soup';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReportReason, ReportTargetType } from '@api/endpoints/moderation';
import { motion } from '@app/theme';
import { Icon, ListGroup, ListRow, PressableScale } from '@components/ui';

const REASONS = [
  { reason: 'food_safety', icon: Soup },
  { reason: 'harassment', icon: ShieldAlert },
  { reason: 'offensive_content', icon: EyeOff },
  { reason: 'fraud', icon: HandCoins },
  { reason: 'spam', icon: Megaphone },
  { reason: 'other', icon: MessageCircleMore },
] as const;

interface ReportReasonListProps {
  targetType: ReportTargetType;
  value: ReportReason | null;
  onChange: (reason: ReportReason) => void;
}

export function ReportReasonList({ targetType, value, onChange }: ReportReasonListProps) {
  const { t } = useTranslation('moderation');
  const canConcernFood = targetType === 'dish' || targetType === 'user';
  const reasons = REASONS.filter(({ reason }) => canConcernFood || reason !== 'food_safety');

  return (
    <View accessibilityRole="radiogroup" accessibilityLabel={t('report.question')}>
      <ListGroup>
        {reasons.map(({ reason, icon }) => {
          const isSelected = reason === value;
          const title = t(`report.reasons.${reason}.title`);
          const description = t(`report.reasons.${reason}.description`);
          return (
            <PressableScale
              key={reason}
              accessibilityRole="radio"
              accessibilityLabel={title}
              accessibilityHint={description}
              aria-checked={isSelected}
              pressedScale={motion.pressedScale.row}
              onPress={() => onChange(reason)}
            >
              <ListRow
                icon={icon}
                tone={isSelected ? 'primary' : 'neutral'}
                title={title}
                subtitle={description}
                trailing={
                  <Icon
                    icon={isSelected ? CircleCheck : Circle}
                    size={22}
                    color={isSelected ? 'textAccent' : 'borderStrong'}
                  />
                }
              />
            </PressableScale>
          );
        })}
      </ListGroup>
    </View>
  );
}
