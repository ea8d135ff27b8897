import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { createStyles, useTheme } from '@app/theme';
import { FieldError, IconButton, MAX_FONT_SCALE } from '@components/ui';
import { countCharacters } from '@utils/text';

import { setDraft, useChatDraftStore } from '../store/chatDraftStore';

const MAX_MESSAGE_LENGTH = 1000;
const CONTROL_SIZE = 48;

interface ComposerProps {
  orderId: string;
  onSend: (body: string) => void;
}

export function Composer({ orderId, onSend }: ComposerProps) {
  const styles = useStyles();
  const { t } = useTranslation(['chat', 'common']);
  const { colors, isDark } = useTheme();
  const draft = useChatDraftStore(state => state.draftsByOrderId[orderId] ?? '');
  const body = draft.trim();
  const characterCount = countCharacters(body);
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;

  function sendDraft(): void {
    onSend(body);
    setDraft(orderId, '');
  }

  return (
    <>
      <FieldError
        message={
          isTooLong ? t('composer.tooLong', { max: MAX_MESSAGE_LENGTH, characterCount }) : undefined
        }
      />
      <View style={styles.row}>
        <View style={[styles.field, isTooLong && styles.invalid]}>
          <TextInput
            accessibilityLabel={t('composer.label')}
            placeholder={t('composer.placeholder')}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.textAccent}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            multiline
            value={draft}
            onChangeText={text => setDraft(orderId, text)}
            style={styles.input}
          />
        </View>
        <IconButton
          icon={SendHorizontal}
          label={t('common:actions.send')}
          variant="primary"
          disabled={!body || isTooLong}
          onPress={sendDraft}
          style={styles.sendButton}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing, typography }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: {
    flex: 1,
    justifyContent: 'center',
    minHeight: CONTROL_SIZE,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  invalid: { borderColor: colors.error },
  input: {
    maxHeight: 2.5 * CONTROL_SIZE,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    color: colors.textPrimary,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  sendButton: { width: CONTROL_SIZE, height: CONTROL_SIZE },
}));
