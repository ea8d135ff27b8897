import { useSyncExternalStore } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import type { FakeSignIn } from './fakes/FakeSignIn';
import { createNewAccount, SEEDED_ACCOUNTS } from './testAccounts';

const ROLE_STYLES = {
  customer: { description: 'Customer', color: '#D5F5E4' },
  cook: { description: 'Cook', color: '#FFE9A8' },
};

interface AccountRowProps {
  symbol: string;
  name: string;
  description: string;
  color: string;
  onPress: () => void;
}

function AccountRow({ symbol, name, description, color, onPress }: AccountRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={name}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={[styles.avatar, { backgroundColor: color }]}>
        <Text style={styles.name}>{symbol}</Text>
      </View>
      <View>
        <Text style={styles.name}>{name}</Text>
        <Text style={styles.description}>{description}</Text>
      </View>
    </Pressable>
  );
}

/** Stands in for the provider's own dialog, so it renders outside `App` and its theme. */
export function TestAccountPicker({ signIn }: { signIn: FakeSignIn }) {
  const isOpen = useSyncExternalStore(signIn.subscribeToPicker, signIn.isPickerOpen);
  const cancelSignIn = () => signIn.selectAccount(null);

  return (
    <Modal visible={isOpen} transparent onRequestClose={cancelSignIn}>
      <View style={styles.scrim}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Text role="heading" style={styles.title}>
            Choose a test account
          </Text>
          {SEEDED_ACCOUNTS.map(account => (
            <AccountRow
              key={account.subject}
              symbol={account.displayName.charAt(0)}
              name={account.displayName}
              {...ROLE_STYLES[account.role]}
              onPress={() => signIn.selectAccount(account)}
            />
          ))}
          <AccountRow
            symbol="+"
            name="New account"
            description="Starts with no data"
            color="#E9F1F1"
            onPress={() => signIn.selectAccount(createNewAccount())}
          />
          <Pressable role="button" onPress={cancelSignIn} style={styles.cancel}>
            <Text style={styles.cancelLabel}>Cancel</Text>
          </Pressable>
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'center', padding: 24, backgroundColor: '#0D1E198C' },
  dialog: { flexGrow: 0, borderRadius: 28, backgroundColor: '#FFFFFF' },
  content: { padding: 12 },
  title: { margin: 12, fontSize: 20, fontWeight: '700', color: '#0D1E19' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 10, borderRadius: 16 },
  pressed: { backgroundColor: '#F3F8F8' },
  avatar: {
    width: 44,
    height: 44,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: { fontSize: 16, fontWeight: '600', color: '#0D1E19' },
  description: { marginTop: 2, fontSize: 13, color: '#5F776F' },
  cancel: { alignSelf: 'flex-end', minHeight: 44, justifyContent: 'center', paddingHorizontal: 16 },
  cancelLabel: { fontSize: 15, fontWeight: '600', color: '#0F6F50' },
});
